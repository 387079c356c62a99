import type { validation as english } from '../en/validation';
import type { Translation } from '../translation';

export const validation: Translation<typeof english> = {
  required: 'यो भर्नुहोस्।',
  tooLong: 'बढीमा {{limit}} अक्षर लेख्नुहोस्।',
  tooSmall: 'कम्तीमा {{limit}} लेख्नुहोस्।',
  email: 'name@gmail.com जस्तो इमेल ठेगाना लेख्नुहोस्।',
  number: {
    empty: 'अङ्क लेख्नुहोस्।',
    not_a_number: 'अङ्क मात्र लेख्नुहोस्।',
    negative: 'अङ्क शून्यभन्दा कम हुन मिल्दैन।',
    misplaced_comma: 'अल्पविराम गलत ठाउँमा छ। दशमलवका लागि थोप्लो राख्नुहोस्।',
    too_many_decimals: 'दशमलवपछि बढीमा {{limit}} अङ्क लेख्नुहोस्।',
    not_whole: 'दशमलव नभएको अङ्क लेख्नुहोस्।',
    zero: 'शून्यभन्दा बढी लेख्नुहोस्।',
    too_large: 'बढीमा {{limit}} लेख्नुहोस्।',
  },
};
