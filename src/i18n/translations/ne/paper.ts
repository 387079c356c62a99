import type { paper as english } from '../en/paper';
import type { Translation } from '../translation';

export const paper: Translation<typeof english> = {
  office: { phone: 'फोन', pan: 'प्यान' },
  bill: {
    number: 'बिल नं.',
    clerk: 'कर्मचारी',
    inWords: 'अक्षरेपी: {{words}}',
    paymentReference: 'कारोबार नं.',
    copyStamp: 'COPY / प्रतिलिपि {{copyNumber}}',
    voidStamp: 'VOID / रद्द',
    voidReason: 'कारण',
    voidedBy: 'रद्द गर्ने',
  },
  sale: { customer: 'ग्राहक', markNo: 'छपान नं.', memberPrice: 'उपभोक्ता दर' },
  ticket: {
    leadName: 'टोली प्रमुख',
    vehicleNo: 'गाडी नं.',
    bands: {
      adults: 'वयस्क {{headCount}} × {{price}}',
      children: 'बालबालिका {{headCount}} × {{price}}',
      saarc: 'सार्क {{headCount}} × {{price}}',
      foreigners: 'विदेशी {{headCount}} × {{price}}',
    },
    flatFees: {
      elephant_ride: 'हात्ती शुल्क',
      jeep_safari: 'जिप शुल्क',
      jungle_pass: 'टोली शुल्क',
      machan: 'मचान शुल्क',
      canoe: 'डुङ्गा शुल्क',
    },
  },
  pass: {
    qrLabel: 'QR कोड: {{title}}',
    ticket: { title: 'प्रवेश टिकट', validity: 'भ्रमण मिति: {{date}}' },
    purji: { title: 'घाँस पुर्जी', validity: 'म्याद: {{date}} सम्म' },
  },
  testPage: {
    title: 'परीक्षण प्रिन्ट',
    paperWidth: '{{paperMm}} मि.मि. कागज',
    hint: 'कोठाको चारै किनारा र अक्षर प्रस्ट देखिए प्रिन्टर तयार छ।',
  },
};
