import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: 'सिंक',
  lastSync: 'पछिल्लो सिंक {{time}}',
  never: 'अहिलेसम्म सिंक भएको छैन',
  syncNow: 'अहिले पठाउनुहोस्',
  retry: 'सबै फेरि पठाउनुहोस्',
  pending: '{{count}} पठाउन बाँकी',
  rejected: '{{count}} जाँच्नुपर्ने',
  offline: 'इन्टरनेट छैन। काम गर्दै गर्नुहोस्, इन्टरनेट आएपछि आफैं जान्छ।',
  failures: {
    unreachable: 'सर्भरले जवाफ दिएन। काम गर्दै गर्नुहोस्, एपले आफैं फेरि प्रयास गर्छ।',
    server_error: 'सर्भरमा समस्या छ। रेकर्ड सुरक्षित छन्, एपले आफैं फेरि प्रयास गर्छ।',
    storage_full: 'फोनमा ठाउँ छैन। सिंक गर्न केही ठाउँ खाली गर्नुहोस्।',
  },
  empty: {
    title: 'सबै पठाइसकियो',
    message: 'यो फोनमा पठाउन बाँकी केही छैन।',
  },
  records: {
    sale: 'बिक्री',
    ticket: 'टिकट',
    void: 'रद्द गरिएको बिल',
    scan: 'स्क्यान',
    closing: 'हिसाब बन्द',
  },
  edits: {
    office: 'कार्यालय विवरण',
    product: 'वन पैदावार',
    ticketType: 'टिकटको किसिम',
    customer: 'ग्राहक',
    chhapan: 'छपान',
  },
  unknownAuthor: 'यो बनाउने कर्मचारी',
  reasons: {
    malformed: 'सर्भरले यो पढ्न सकेन। यो फोनमै रहन्छ। एडमिनलाई देखाउनुहोस्।',
    total_mismatch: 'यसको रकम जोड्दा मिलेन। यो फोनमै रहन्छ। एडमिनलाई देखाउनुहोस्।',
    other_office: 'यसमा अर्को कार्यालयको विवरण छ। एडमिनलाई देखाउनुहोस्।',
    id_reused: 'सर्भरमा यसको फरक प्रति छ। एडमिनलाई देखाउनुहोस्।',
    dependency_missing: 'यसको पैदावार, ग्राहक वा छपान पहिले पठाउन बाँकी छ।',
    author_not_signed_in: '{{name}} ले यो फोनमा लगइन गरेपछि जान्छ।',
    uploader_role: '{{name}} वा एडमिनले यो फोनमा लगइन गरेपछि जान्छ।',
  },
};
