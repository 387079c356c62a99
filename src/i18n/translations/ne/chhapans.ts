import type { chhapans as english } from '../en/chhapans';
import type { Translation } from '../translation';

export const chhapans: Translation<typeof english> = {
  title: 'छपान अभिलेख',
  search: 'छपान नं. वा प्रजाति',
  add: 'छपान थप्नुहोस्',
  volumeLeft: '{{volume}} बाँकी',
  filters: { label: 'देखाउने', open: 'खुला', closed: 'बन्द', all: 'सबै' },
  status: {
    open: 'खुला',
    soldOut: 'सबै बिक्री भयो',
    retired: 'बन्द गरिएको',
    oversold: '{{volume}} बढी बिक्री',
  },
  empty: {
    all: 'छपान अभिलेख छैन',
    open: 'खुला छपान छैन',
    closed: 'बन्द छपान छैन',
    adminMessage: 'छपान भएका रूख वा लट थप्नुहोस्। काठ बिक्री त्यसको परिमाणभित्रै रहन्छ।',
    clerkMessage: 'छपान भएका रूख वा लट थप्न एडमिनलाई भन्नुहोस्।',
    closedMessage: 'सबै बिक्री भएपछि वा एडमिनले बन्द गरेपछि छपान बन्द हुन्छ।',
  },
  picker: {
    title: 'छपान छान्नुहोस्',
    onThisBill: 'यो बिलमा {{volume}}',
  },
  detail: {
    remaining: 'बाँकी मौज्दात',
    sold: 'बिक्री {{volume}}',
    marked: 'छपान {{volume}}',
    oversoldMessage:
      'इन्टरनेट नभएका फोनबाट बेच्दा यस्तो हुन सक्छ। बिल कायम रहन्छन्। एडमिनले बिल रद्द गर्न वा परिमाण सच्याउन सक्नुहुन्छ।',
    retiredMessage: '{{date}} मा बन्द गरिएको। यसबाट बिक्री गर्न मिल्दैन।',
    noSalesMessage: 'यो छपानबाट काटिएका काठका बिल यहाँ देखिन्छन्।',
  },
  retire: {
    action: 'छपान बन्द गर्नुहोस्',
    title: '{{markNo}} बन्द गर्ने?',
    message: 'यसबाट थप काठ बेच्न मिल्दैन। पुराना बिल रहन्छन्, र पछि फेरि खोल्न सकिन्छ।',
    confirm: 'हो, बन्द गर्नुहोस्',
    done: 'छपान बन्द भयो',
  },
  restore: {
    action: 'फेरि खोल्नुहोस्',
    title: '{{markNo}} फेरि खोल्ने?',
    message: 'यसमा बाँकी काठ फेरि बेच्न मिल्छ।',
    confirm: 'हो, खोल्नुहोस्',
    done: 'छपान फेरि खुल्यो',
  },
  form: {
    newTitle: 'नयाँ छपान',
    editTitle: 'छपान सच्याउनुहोस्',
    markNo: 'छपान नं.',
    species: 'प्रजाति',
    speciesPlaceholder: 'तल छान्नुहोस् वा लेख्नुहोस्',
    commonSpecies: 'चल्तीका प्रजाति',
    volume: 'छपान परिमाण',
    soldHint: '{{volume}} बिक्री भइसकेको छ।',
    belowSold: '{{limit}} क्यु.फि. बिक्री भइसकेको छ। त्यति वा बढी लेख्नुहोस्।',
    repeatedMark: 'छपान नं. {{markNo}} पहिल्यै दर्ता छ ({{species}}, {{volume}})।',
    repeatedMarkTitle: 'यही छपान नं. फेरि राख्ने?',
    saveAnyway: 'तैपनि सेभ गर्नुहोस्',
    saved: 'छपान सेभ भयो',
  },
};
