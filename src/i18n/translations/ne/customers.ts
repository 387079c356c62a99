import type { customers as english } from '../en/customers';
import type { Translation } from '../translation';

export const customers: Translation<typeof english> = {
  title: 'ग्राहकहरू',
  search: 'नाम, फोन वा सदस्यता नं.',
  add: 'ग्राहक थप्नुहोस्',
  import: 'उपभोक्ता सूची ल्याउनुहोस्',
  member: 'उपभोक्ता',
  nonMember: 'गैर-उपभोक्ता',
  number: 'नं. {{memberNo}}',
  wardWithNumber: 'वडा {{ward}}',
  noResults: 'फोन वा सदस्यता नम्बरले खोज्नुहोस्, वा नयाँ ग्राहक थप्नुहोस्।',
  empty: {
    title: 'अहिलेसम्म ग्राहक छैनन्',
    message: 'बिलमा नाम राख्न र किनेको विवरण हेर्न ग्राहक थप्नुहोस्।',
    adminMessage: 'एक-एक गरी थप्नुहोस्, वा एक्सेलबाट उपभोक्ता सूची ल्याउनुहोस्।',
  },
  fields: {
    name: 'नाम',
    phone: 'फोन',
    memberOfCfug: 'समूहको उपभोक्ता',
    memberNo: 'सदस्यता नं.',
    ward: 'वडा',
    address: 'ठेगाना',
  },
  form: {
    addTitle: 'नयाँ ग्राहक',
    editTitle: 'ग्राहक सच्याउनुहोस्',
    memberHint: 'उपभोक्तालाई उपभोक्ता दर लाग्छ।',
    save: 'ग्राहक सेभ गर्नुहोस्',
    saved: 'ग्राहक सेभ भयो',
  },
  duplicate: {
    title: 'सूचीमा पहिल्यै हुनुहुन्छ कि?',
    message: 'उही व्यक्ति हो भने नाममा थिच्नुहोस्।',
    causes: { memberNo: 'उही सदस्यता नं.', phone: 'उही फोन', name: 'उही नाम' },
    saveAnyway: 'अर्कै व्यक्ति हो, सेभ गर्नुहोस्',
    back: 'फारममा फर्कनुहोस्',
  },
  picker: {
    title: 'ग्राहक छान्नुहोस्',
    none: 'ग्राहकबिना',
    empty: 'अहिले थप्नुहोस्, वा नामबिना बेच्न यो बन्द गर्नुहोस्।',
  },
  detail: {
    title: 'ग्राहक',
    noSales: 'बिक्री गर्दा यो ग्राहक छान्नुभयो भने बिल यहाँ देखिन्छन्।',
  },
};
