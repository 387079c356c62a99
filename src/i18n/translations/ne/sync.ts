import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  reasons: {
    malformed: 'सर्भरले यो पढ्न सकेन। एडमिनलाई देखाउनुहोस्।',
    total_mismatch: 'यसको जम्मा रकम विवरणसँग मिलेन। एडमिनलाई देखाउनुहोस्।',
    other_office: 'यो अर्कै कार्यालयको हो।',
    id_reused: 'सर्भरमा यसको फरक विवरण पहिल्यै छ।',
    dependency_missing: 'यसको सामान, ग्राहक वा छपान पठाउन बाँकी छ।',
    author_not_signed_in: 'यो बनाउने कर्मचारीले यही फोनमा लगइन गर्नुपर्छ।',
    uploader_role: 'तपाईंलाई यो पठाउने अनुमति छैन। यो बनाउने कर्मचारीले लगइन गर्नुपर्छ।',
  },
};
