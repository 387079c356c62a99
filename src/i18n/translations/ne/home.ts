import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  language: 'भाषा',
  tabs: { sell: 'बिक्री', tickets: 'टिकट', scan: 'स्क्यान', more: 'थप' },
  badge: {
    pending: '{{count}} पठाउन बाँकी',
    conflicts: '{{count}} जाँच्नुपर्ने',
    offline: 'इन्टरनेट छैन',
    failed: 'सिंक भएन',
    synced: 'पठाइयो',
  },
  clock: {
    skewed: 'यो फोनको समय मिलेको छैन। बिल र प्रवेशमा गलत समय देखिन्छ।',
    wrong_date: 'यो फोनको मिति गलत छ। बिक्री गर्न वा प्रवेश दिन मिति मिलाउनुहोस्।',
    openSettings: 'मिति र समय मिलाउनुहोस्',
  },
};
