import type { memberImport as english } from '../en/member-import';
import type { Translation } from '../translation';

export const memberImport: Translation<typeof english> = {
  title: 'उपभोक्ता सूची ल्याउने',
  pickFile: 'फाइल छान्नुहोस्',
  pickOtherFile: 'अर्को फाइल छान्नुहोस्',
  shareTemplate: 'नमुना फाइल सेयर गर्नुहोस्',
  checking: 'फाइल जाँचिँदैछ। अहिले केही सेभ हुँदैन।',
  refused: 'यो फाइल मिलेन',
  addMembers_one: '{{count}} उपभोक्ता थप्नुहोस्',
  addMembers_other: '{{count}} उपभोक्ता थप्नुहोस्',
  guide: {
    prepare: {
      title: 'उपभोक्ता सूचीको फाइल छान्नुहोस्',
      message: 'एक्सेल (.xlsx) वा CSV UTF-8 फाइल, {{rowLimit}} लाइनसम्म।',
    },
    check: { title: 'पहिले हेरेर जाँच्नुहोस्', message: 'तपाईंले नभनेसम्म केही सेभ हुँदैन।' },
    add: { title: 'नयाँ उपभोक्ता थप्नुहोस्', message: 'फेरि ल्याए पनि कोही दोहोरिँदैन।' },
    columns: 'महलहरू',
    columnsHint: 'नाम मात्र अनिवार्य छ। शीर्षक नेपाली वा अङ्ग्रेजीमा, जुनसुकै क्रममा भए हुन्छ।',
  },
  columns: {
    memberNo: 'सदस्यता नं.',
    name: 'नाम',
    surname: 'थर',
    ward: 'वडा',
    phone: 'फोन',
    tole: 'टोल',
    address: 'ठेगाना',
  },
  preview: {
    groups: 'लाइनहरू',
    new: { label: 'नयाँ', hint: 'यी नाम उपभोक्तामा थपिन्छन्।', empty: 'थप्नुपर्ने कोही छैन।' },
    existing: {
      label: 'पहिल्यै भएका',
      hint: 'यी नाम सूचीमा पहिल्यै छन् र जस्ताको तस्तै रहन्छन्।',
      empty: 'यीमध्ये कोही पनि सूचीमा छैनन्।',
    },
    faulty: {
      label: 'नमिलेका',
      hint: 'यी लाइन थपिँदैनन्। फाइलमा सच्याएर फेरि ल्याउनुहोस्।',
      empty: 'सबै लाइन ठीक छन्।',
    },
    row: 'लाइन {{rowNumber}}',
    noName: 'नाम छैन',
    moreRows: 'अरू {{rowCount}} लाइन',
    ignoredHeaders: 'छोडिएका महल: {{names}}',
    ignoredSheets: 'नामको महल नभएर छोडिएका सिट: {{names}}',
  },
  done: {
    title_one: '{{count}} उपभोक्ता थपिए',
    title_other: '{{count}} उपभोक्ता थपिए',
    message: 'अर्को सिंकमा काउन्टरका सबै फोनमा पुग्छन्।',
    existing: 'सूचीमा पहिल्यै भएका',
    faulty: 'नमिलेर छोडिएका लाइन',
    showCustomers: 'ग्राहक हेर्नुहोस्',
  },
  fileCauses: {
    too_large:
      'फाइल धेरै ठूलो भयो। उपभोक्ताका महल मात्र {{megabyteLimit}} MB भन्दा सानो नयाँ फाइलमा सार्नुहोस्।',
    too_many_rows: 'यसमा {{rowLimit}} भन्दा धेरै लाइन छन्। साना फाइलमा छुट्याउनुहोस्।',
    legacy_workbook: 'यो पुरानो एक्सेल (.xls) वा पासवर्ड भएको फाइल हो। पासवर्डबिना .xlsx मा सेभ गर्नुहोस्।',
    unreadable_workbook: 'फाइल बिग्रिएको छ वा एक्सेलको होइन। खोलेर .xlsx मा सेभ गर्नुहोस्।',
    not_utf8: 'यो एक्सेल (.xlsx) वा CSV UTF-8 फाइल होइन। एक्सेलमा Save As गरेर यीमध्ये एक छान्नुहोस्।',
    bad_quotes: 'लाइन {{rowNumber}} मा नचाहिने उद्धरण चिह्न (") छ। हटाएर फेरि प्रयास गर्नुहोस्।',
    no_name_column:
      '“नाम” वा “Name” शीर्षक भएको महल भेटिएन। प्रीतिमा होइन, युनिकोडमा शीर्षक लेख्नुहोस् वा नमुना फाइल भर्नुहोस्।',
    repeated_column:
      'लाइन {{rowNumber}} को “{{header}}” र अघिल्लो एउटा महल एउटै हुन्। दुईमध्ये एउटा हटाउनुहोस्।',
    no_rows: 'यसमा कुनै उपभोक्ता छैनन्। शीर्षकमुनि हरेक लाइनमा एक जना लेख्नुहोस्।',
  },
  rowCauses: {
    missing_name: 'नाम लेखिएको छैन।',
    invalid_name: '“{{value}}” नाम होइन।',
    invalid_phone: '“{{value}}” फोन नम्बर होइन।',
    too_long: '{{column}} धेरै लामो भयो।',
    rounded_number: '{{column}} छोटिएर {{value}} भएछ। महललाई Text बनाएर फेरि लेख्नुहोस्।',
    date_value: '{{column}} मितिमा बदलिएछ। महललाई Text बनाएर फेरि लेख्नुहोस्।',
    formula_error: '{{column}} मा सूत्रको गल्ती {{value}} छ।',
    lost_characters: '{{column}} का नेपाली अक्षर हराएछन्। मूल फाइललाई .xlsx मा सेभ गर्नुहोस्।',
    extra_cells: 'शीर्षकभन्दा धेरै कोठा छन्। बढी अल्पविराम (,) परेको छ कि हेर्नुहोस्।',
    repeated_row: 'लाइन {{rowNumber}} कै व्यक्ति। फरक भए दुवैको सदस्यता नं. लेख्नुहोस्।',
    member_no_taken: 'यो सदस्यता नं. {{value}} को हो।',
  },
};
