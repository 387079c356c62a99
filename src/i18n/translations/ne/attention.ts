import type { attention as english } from '../en/attention';
import type { Translation } from '../translation';

export const attention: Translation<typeof english> = {
  title: 'जाँच्नुपर्ने',
  offline: 'यो सूचीले सबै फोनका रेकर्ड भिडाउँछ, त्यसैले इन्टरनेट चाहिन्छ।',
  statuses: { label: 'देखाउनुहोस्', open: 'जाँच्न बाँकी', reviewed: 'जाँचिसकेको' },
  empty: {
    open: {
      title: 'सबै ठीक छ',
      message: 'बढी बिकेको काठ, दोहोरो प्रवेश र नमिलेका बिल फोन सिंक हुँदा यहाँ देखिन्छन्।',
    },
    reviewed: {
      title: 'अहिलेसम्म केही जाँचिएको छैन',
      message: 'जाँचिसकेका कुरा तपाईंको नाम र समयसहित यहाँ रहन्छन्।',
    },
  },
  history: {
    more: 'पुराना हेर्नुहोस्',
    offline: 'बाँकी हेर्न इन्टरनेट जोड्नुहोस्।',
    failed: 'बाँकी सूची खुलेन',
  },
  itemKinds: { ticket: 'टिकट', purji: 'पुर्जी' },
  kinds: {
    oversold_chhapan: {
      title: '{{markNo}} बाट {{excess}} बढी बिक्री',
      summary: '{{volume}} को छपानबाट {{sold}} बिक्री भयो।',
      advice:
        'इन्टरनेट नभएका फोनबाट उही काठ बिक्न सक्छ। एउटा बिल रद्द गर्नुहोस्, वा काठ बढी भए परिमाण सच्याउनुहोस्।',
    },
    duplicate_entry: {
      title: '{{item}} {{entryCount}} पटक प्रयोग भयो',
      summary: '{{guardNames}} ले प्रवेश दिनुभयो।',
      advice: 'पहिलो प्रवेश मान्य हुन्छ। पछिल्लो फोनमा त्यसको खबर पुगेको थिएन। उही टोली थियो कि सोध्नुहोस्।',
    },
    entry_after_void: {
      title: 'रद्द {{item}}मा प्रवेश',
      summary: '{{adminName}} ले रद्द गरेपछि {{guardNames}} ले प्रवेश दिनुभयो।',
      advice: 'चेकपोस्टमा रद्दको खबर पुगेको थिएन। बिल रद्द नै रहन्छ। रकम फिर्ता भयो कि भएन जाँच्नुहोस्।',
    },
    void_after_use: {
      title: 'प्रयोग भइसकेको {{item}} रद्द',
      summary: '{{guardNames}} ले प्रवेश दिएपछि {{adminName}} ले रद्द गर्नुभयो।',
      advice: 'प्रयोग भए पनि यो बिल हिसाबमा जोडिँदैन। रद्द गर्नुको कारण जाँच्नुहोस्।',
    },
    unknown_code: {
      title: '{{item}} प्रयोग भयो, बिल आएन',
      summary: '{{guardNames}} ले प्रवेश दिएको एक दिन नाघ्यो। कुनै फोनले यसको बिल पठाएको छैन।',
      advice: 'काउन्टरका सबै फोनमा इन्टरनेट जोड्नुहोस्। बिल आएपछि यो आफैं हट्छ।',
    },
    clashing_numbers: {
      title_one: 'बिल नं. दोहोरियो',
      title_other: '{{count}} बिल नं. दोहोरिए',
      summary: 'फोन {{deviceShort}} मा {{date}} को बिल नं. {{numbers}} दोहोरिएको छ।',
      advice: 'यी सबै बिल हिसाबमा जोडिन्छन्। उही बिक्री दोहोरिएको भए मात्र रद्द गर्नुहोस्।',
    },
    missing_numbers: {
      title_one: 'बिल नं. छुट्यो',
      title_other: '{{count}} बिल नं. छुटे',
      summary: 'फोन {{deviceShort}} बाट {{date}} को बिल नं. {{numbers}} आएको छैन।',
      advice: 'त्यो फोनमा सिंक खोलेर पठाउन बाँकी के छ हेर्नुहोस्। अघिपछिका बिल तल छन्।',
    },
    unlisted_price: {
      title: 'दररेटमा नभएको दर',
      summary: '{{clerkName}} ले {{prices}} मा बेच्नुभयो।',
      advice: 'यो दर दररेटमा कहिल्यै थिएन। एडमिनले त्यही फोनमा दर फेरेको भए उहाँले सिंक गरेपछि यो हट्छ।',
    },
  },
  prices: {
    unitPrice: '{{name}} {{price}}',
    memberPrice: '{{name}} (उपभोक्ता दर) {{price}}',
    priceAdult: '{{name}} (वयस्क) {{price}}',
    priceChild: '{{name}} (बालबालिका) {{price}}',
    priceSaarc: '{{name}} (सार्क) {{price}}',
    priceForeigner: '{{name}} (विदेशी) {{price}}',
    flatFee: '{{name}} (एकमुष्ट शुल्क) {{price}}',
  },
  sections: { timeline: 'के भयो', bills_one: 'बिल', bills_other: 'बिलहरू' },
  timeline: {
    admitted: '{{name}} ले प्रवेश दिनुभयो',
    voided: '{{name}} ले रद्द गर्नुभयो',
    truncated: '{{entryCount}} मध्ये सुरुका {{shownCount}}',
  },
  openChhapan: 'छपान {{markNo}}',
  review: {
    action: 'जाँचिसकें',
    author: '{{name}} ले {{time}} मा जाँच्नुभयो।',
    worsened: 'जाँचेपछि झन् बढ्यो',
  },
  resolved: {
    title: 'अब समस्या छैन',
    message: 'पछि आएका रेकर्डले यो मिल्यो।',
  },
};
