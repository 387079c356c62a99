import type { office as english } from '../en/office';
import type { Translation } from '../translation';

export const office: Translation<typeof english> = {
  setup: {
    title: 'काउन्टर तयार गर्नुहोस्',
    progress: '{{stepCount}} मध्ये {{doneCount}} भयो',
    shortProgress: '{{doneCount}}/{{stepCount}}',
    dismiss: 'तयारीका काम लुकाउनुहोस्',
    prices: { title: 'दररेट थप्नुहोस्', hint: 'बेच्ने वन पैदावार र टिकट' },
    printer: { title: 'प्रिन्टर जोड्नुहोस्', hint: 'ब्लुटुथ वा Sunmi' },
    staff: { title: 'कर्मचारी थप्नुहोस्', hint: 'काउन्टर कर्मचारी र वन हेरालु' },
  },
  profile: {
    title: 'कार्यालय विवरण',
    preview: 'हरेक बिलको सिरानमा',
    name: 'कार्यालयको नाम',
    address: 'ठेगाना',
    phone: 'फोन',
    pan: 'स्थायी लेखा नम्बर (प्यान)',
    code: 'कार्यालय कोड: {{code}}',
    codeHint: 'हरेक बिल नं. यसैबाट सुरु हुन्छ। यो बदल्न मिल्दैन।',
    saved: 'कार्यालय विवरण सेभ भयो',
  },
  logo: {
    add: 'लोगो थप्नुहोस्',
    change: 'लोगो बदल्नुहोस्',
    remove: 'लोगो हटाउनुहोस्',
    hint: 'PNG, JPEG वा WebP, {{megabytes}} MB सम्म। कालो-सेतोमा प्रिन्ट हुन्छ।',
    notDownloaded: 'अर्को सिंकपछि लोगो यो फोनमा आउँछ।',
    removeTitle: 'लोगो हटाउने?',
    removeMessage: 'सबै फोनबाट बिल लोगोबिना प्रिन्ट हुनेछ।',
    uploaded: 'लोगो सेभ भयो',
    removed: 'लोगो हटाइयो',
    errors: {
      offline: 'लोगो बदल्न इन्टरनेट चाहिन्छ। जोडेर फेरि प्रयास गर्नुहोस्।',
      fileTooLarge: 'यो फाइल {{megabytes}} MB भन्दा ठूलो छ। सानो फाइल छान्नुहोस्।',
      imageTooLarge: 'यो तस्बिर धेरै ठूलो छ। काटेर वा सानो बनाएर फेरि प्रयास गर्नुहोस्।',
      invalidImage: 'यो फाइल तस्बिरका रूपमा खुलेन। PNG, JPEG वा WebP छान्नुहोस्।',
    },
  },
};
