import type { receipt as english } from '../en/receipt';
import type { Translation } from '../translation';

export const receipt: Translation<typeof english> = {
  wrongDate: 'सेभ भएन। पहिले यो फोनको मिति मिलाउनुहोस्।',
  saved: { sale: 'बिक्री सेभ भयो', ticket: 'टिकट काटियो' },
  voided: 'रद्द',
  changeDue: 'फिर्ता रकम',
  printOriginal: 'प्रिन्ट',
  reprint: 'फेरि प्रिन्ट',
  home: 'गृहपृष्ठ',
  sellAgain: 'फेरि {{name}} बिक्री',
  sellSameAgain: 'फेरि बिक्री',
  newSale: 'नयाँ बिक्री',
  issueAnother: 'अर्को टिकट काट्नुहोस्',
  moreActions: 'अरू काम',
  sharePdf: 'PDF सेयर गर्नुहोस्',
  shareFailed: 'PDF बनेन। फेरि प्रयास गर्नुहोस्।',
  voidBill: 'बिल रद्द गर्नुहोस्',
  photographHint: 'यो बिलको फोटो खिच्नुहोस्',
  setUpPrinter: 'प्रिन्टर जोड्नुहोस्',
  sync: {
    pending: 'यो फोनमा सेभ छ, पठाउन बाँकी',
    synced: 'कार्यालयमा पठाइयो',
    rejected: 'सर्भरले यो बिल लिएन',
    open: 'सिंक खोल्नुहोस्',
  },
  print: {
    states: {
      printing: 'प्रिन्ट हुँदैछ',
      printed: 'प्रिन्ट भयो',
      failed: 'प्रिन्ट भएन',
      unprinted: 'प्रिन्ट बाँकी',
    },
    failureTitle: 'प्रिन्ट भएन।',
    billFailureTitles: {
      original: 'बिल {{sequence}} सेभ भयो, तर प्रिन्ट भएन।',
      copy: 'बिल {{sequence}} को प्रतिलिपि प्रिन्ट भएन।',
    },
    faults: {
      printer_off: 'प्रिन्टर बन्द छ वा टाढा छ।',
      out_of_paper: 'प्रिन्टरमा कागज सकियो।',
      cover_open: 'प्रिन्टरको ढक्कन खुला छ।',
      overheated: 'प्रिन्टर धेरै तात्यो। सेलाउन दिनुहोस्।',
      bluetooth_off: 'ब्लुटुथ बन्द छ।',
      permission_needed: 'प्रिन्टर सेटिङमा गएर ब्लुटुथको अनुमति दिनुहोस्।',
      timeout: 'प्रिन्टरले जवाफ दिएन।',
      no_printer: 'प्रिन्टर सेटिङमा गएर प्रिन्टर छान्नुहोस्।',
      app_error: 'फोनले तयार गर्न सकेन। फोनमा खाली ठाउँ जाँच्नुहोस्।',
    },
  },
};
