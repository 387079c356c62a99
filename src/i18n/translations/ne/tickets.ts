import type { tickets as english } from '../en/tickets';
import type { Translation } from '../translation';

export const tickets: Translation<typeof english> = {
  takings_one: 'आज · {{count}} टिकट',
  takings_other: 'आज · {{count}} टिकट',
  chooseType: 'टिकट छान्नुहोस्',
  adultPrice: '{{price}} / वयस्क',
  startingPrice: '{{price}} देखि',
  visitDate: 'भ्रमण मिति',
  pickDate: 'अर्को मिति',
  bands: { adults: 'वयस्क', children: 'बालबालिका', saarc: 'सार्क', foreigners: 'विदेशी' },
  priceEach: 'जनही {{price}}',
  partySize: '{{maxParty}} मध्ये {{size}} जना',
  issueAndPrint: 'टिकट काट्नुहोस्',
  empty: {
    title: 'टिकट थपिएको छैन',
    adminMessage: 'टिकट काट्न दररेटमा वन प्रवेश, सफारी वा डुङ्गा सयर थप्नुहोस्।',
    clerkMessage: 'दररेटमा टिकट थप्न कार्यालयको एडमिनलाई भन्नुहोस्।',
  },
  notOnSale: {
    title: 'यो टिकट बिक्रीमा छैन',
    message: 'पछाडि गएर अर्को छान्नुहोस्, वा कार्यालयको एडमिनलाई सोध्नुहोस्।',
  },
  errors: {
    party_too_large: 'मान्छे धेरै भए। एउटा टिकटमा बढीमा {{maxParty}} जना।',
    party_empty: 'कम्तीमा एक जना थप्नुहोस्।',
    invalid_count: 'मान्छेको सङ्ख्या पूरा अङ्कमा लेख्नुहोस्।',
    saarc_not_offered: 'यो टिकटमा अब सार्क दर छैन। विदेशीमा गन्नुहोस्।',
    invalid_date: 'भ्रमण मिति छान्नुहोस्।',
    date_in_past: 'यो मिति गइसक्यो। आज वा पछिको मिति छान्नुहोस्।',
    date_too_far: 'एक वर्षभित्रको मिति छान्नुहोस्।',
  },
};
