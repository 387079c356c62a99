import type { bills as english } from '../en/bills';
import type { Translation } from '../translation';

export const bills: Translation<typeof english> = {
  title: 'बिलहरू',
  search: 'बिल नं., नाम वा कोड',
  day: 'दिन',
  pickDay: 'मिति छान्नुहोस्',
  recent: '{{dayCount}} दिन',
  showRecent: 'पछिल्लो {{dayCount}} दिनमा हेर्नुहोस्',
  filter: 'देखाउनुहोस्',
  filters: { all: 'सबै', unprinted: 'प्रिन्ट नभएको', unsent: 'पठाउन बाँकी', voided: 'रद्द' },
  rejected: 'जाँच्नुपर्ने',
  empty: {
    all: 'कुनै बिल छैन',
    message: 'बिक्री र टिकट सेभ हुनेबित्तिकै यहाँ देखिन्छन्।',
    unprinted: 'प्रिन्ट गर्न केही बाँकी छैन',
    unsent: 'पठाउन केही बाँकी छैन',
    voided: 'रद्द भएको बिल छैन',
  },
  noResults: 'नम्बर, नाम वा कोड जाँच्नुहोस्। पुरानो बिल भए त्यसको मिति छान्नुहोस्।',
  history: {
    empty: 'अहिलेसम्म बिक्री छैन',
    more: 'पुराना बिल हेर्नुहोस्',
    offline: '७ दिनभन्दा पुराना बिल हेर्न इन्टरनेट जोड्नुहोस्।',
    failed: 'पुराना बिल खुलेनन्',
  },
  void: {
    title: 'यो बिल रद्द गर्ने?',
    usedTitle: 'यो कोड प्रयोग भइसकेको छ',
    usedMessage: '{{name}} ले {{time}} मा प्रवेश दिनुभएको थियो।',
    reason: 'कारण',
    reasonPlaceholder: 'लेख्नुहोस् वा तलबाट छान्नुहोस्',
    reasonRequired: 'कारण छान्नुहोस् वा लेख्नुहोस्।',
    commonReasons: 'धेरै आउने कारण',
    reasons: {
      mistake: 'विवरण गलत भयो',
      duplicate: 'दोहोरो बिल काटियो',
      cancelled: 'ग्राहकले लिएनन्',
      refunded: 'रकम फिर्ता गरियो',
    },
    leavesTotals: 'बिल रेकर्डमा रहन्छ तर हिसाबमा जोडिँदैन।',
    invalidatesCode: 'यसको QR कोड चल्दैन।',
    returnsVolume: 'काठ छपानको मौज्दातमा फर्किन्छ।',
    isFinal: 'रद्द गरेपछि उल्टाउन मिल्दैन।',
    submit: 'बिल रद्द गर्नुहोस्',
    done: 'बिल रद्द भयो',
  },
};
