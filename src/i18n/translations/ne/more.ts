import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  sections: {
    counter: 'काउन्टर',
    office: 'कार्यालय',
    phone: 'यो फोन',
  },
  bills: 'बिलहरू',
  reports: 'प्रतिवेदन',
  closings: 'हिसाब बन्द',
  customers: 'ग्राहक',
  chhapans: 'छपान अभिलेख',
  attention: 'जाँच्नुपर्ने',
  priceList: 'दररेट',
  staff: 'कर्मचारी',
  officeProfile: 'कार्यालय विवरण',
  scanLog: 'आजका स्क्यान',
  sync: 'सिंक',
  settings: 'सेटिङ',
};
