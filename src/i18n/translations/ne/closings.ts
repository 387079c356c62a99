import type { closings as english } from '../en/closings';
import type { Translation } from '../translation';

export const closings: Translation<typeof english> = {
  title: 'हिसाब बन्द',
  empty: {
    title: 'अहिलेसम्म हिसाब बन्द भएको छैन',
    offlineTitle: 'यो फोनमा बन्द भएको हिसाब छैन',
    message: 'अन्तिम बिक्रीपछि नगद गनेर हिसाब बन्द गर्नुहोस्। यसका लागि इन्टरनेट चाहिँदैन।',
  },
  history: {
    more: 'पुराना हिसाब हेर्नुहोस्',
    offline: '७ दिनभन्दा पुराना हिसाब हेर्न इन्टरनेट जोड्नुहोस्।',
    failed: 'पुराना हिसाब खुलेनन्',
  },
  unsent: 'पठाउन बाँकी',
  unsentBills: '{{count}} पठाउन बाँकी',
  voidedBills: '{{count}} रद्द',
  result: 'गनेको {{counted}}, हुनुपर्ने {{expected}}।',
  balance: { short: '{{amount}} घटी', balanced: 'नगद मिल्यो', over: '{{amount}} बढी' },
  fields: {
    openingCash: 'सुरुको नगद',
    cashSales: 'नगद बिक्री',
    digitalSales: 'QR भुक्तानी',
    totalSales: 'जम्मा बिक्री',
    expectedCash: 'हुनुपर्ने नगद',
    countedCash: 'गनेको नगद',
    billCount: 'बिल सङ्ख्या',
    firstBill: 'पहिलो बिल',
    lastBill: 'अन्तिम बिल',
    voidCount: 'रद्द बिल',
    unsentCount: 'पठाउन बाँकी बिल',
    phone: 'फोन',
  },
  lateVoids: {
    notice_one: 'अघिल्लो हिसाबको {{count}} बिल पछि रद्द भएको छ।',
    notice_other: 'अघिल्ला हिसाबका {{count}} बिल पछि रद्द भएका छन्।',
    refund: 'यही नगदबाट {{amount}} फिर्ता गरेको भए त्यति घटी देखिन्छ।',
  },
  close: {
    title: 'हिसाब बन्द गर्नुहोस्',
    counted: 'गनेको {{amount}}',
    method: 'नगद गन्ने तरिका',
    typeAmount: 'जम्मा रकम',
    countNotes: 'नोट गनेर',
    confirmation:
      'नगद {{amount}} मा हिसाब बन्द हुन्छ। यो पछि सच्याउन मिल्दैन। नयाँ बिक्री अर्को हिसाबमा जान्छ।',
    confirm: 'हिसाब पक्का गर्नुहोस्',
    countAgain: 'फेरि गन्छु',
    wrongDate: 'हिसाब बन्द गर्नुअघि यो फोनको मिति मिलाउनुहोस्।',
    empty: {
      title: 'बन्द गर्नुपर्ने हिसाब छैन',
      message: 'यो फोनमा तपाईंको हिसाब बन्द हुन बाँकी कुनै बिल छैन।',
      action: 'बन्द भएका हिसाब',
    },
  },
  slip: {
    title: 'नगद बुझाएको भरपाई',
    handedOverBy: 'बुझाउने',
    receivedBy: 'बुझिलिने',
    print: 'भरपाई प्रिन्ट',
    printFailed: 'हिसाब सेभ भयो, तर भरपाई प्रिन्ट भएन।',
  },
};
