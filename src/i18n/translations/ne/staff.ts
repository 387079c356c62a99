import type { staff as english } from '../en/staff';
import type { Translation } from '../translation';

export const staff: Translation<typeof english> = {
  title: 'कर्मचारी',
  role: 'भूमिका',
  onlyYou: 'अहिले तपाईं मात्र हुनुहुन्छ। कर्मचारी र वन हेरालुलाई उनीहरूको Google इमेलमा निम्तो पठाउनुहोस्।',
  statuses: {
    active: 'सक्रिय',
    invited: 'निम्तो पठाइएको',
    deactivated: 'निष्क्रिय',
  },
  roleHints: {
    clerk: 'बिक्री गर्ने, टिकट काट्ने र स्क्यान गर्ने',
    guard: 'टिकट र पुर्जी स्क्यान मात्र गर्ने',
    admin: 'दररेट, कर्मचारी, बिल रद्दसहित सबै काम',
  },
  syncedAgo: 'सिंक {{time}}',
  notSignedIn: 'लगइन गर्न बाँकी',
  neverSynced: 'सिंक भएको छैन',
  invite: {
    title: 'निम्तो पठाउनुहोस्',
    email: 'इमेल',
    emailHint: 'उहाँले लगइन गर्ने Google खाता।',
    submit: 'निम्तो पठाउनुहोस्',
    sent: '{{email}} लाई निम्तो पठाइयो।',
  },
  resend: 'निम्तो फेरि पठाउनुहोस्',
  reactivate: 'फेरि सक्रिय गर्नुहोस्',
  reactivated: '{{name}} ले फेरि लगइन गर्न सक्नुहुन्छ।',
  changeRole: {
    title: '{{name}} लाई {{role}} बनाउने?',
    action: 'भूमिका बदल्नुहोस्',
    done: 'भूमिका बदलियो।',
  },
  deactivate: {
    action: 'निष्क्रिय गर्नुहोस्',
    title: '{{name}} लाई निष्क्रिय गर्ने?',
    message: 'अर्को सिंकमा उहाँको लगआउट हुन्छ। उहाँका रेकर्ड रहन्छन्।',
    unsentWarning:
      'उहाँको फोन पछिल्लो पटक {{time}} सिंक भएको हो, त्यसमा पठाउन बाँकी रेकर्ड हुन सक्छन्। अर्को सिंकमा उहाँको लगआउट हुन्छ, त्यसपछि ती पठाउन त्यही फोनमा अरूले लगइन गर्नुपर्छ।',
    done: '{{name}} निष्क्रिय हुनुभयो।',
  },
  errors: {
    exists: 'यो इमेल कर्मचारी सूचीमा पहिल्यै छ।',
    lastAdmin:
      'कार्यालयमा लगइन गरिसकेको कम्तीमा एक जना सक्रिय एडमिन चाहिन्छ। पहिले अरू कसैलाई एडमिन बनाउनुहोस्।',
    alreadyJoined: 'उहाँले लगइन गरिसक्नुभयो।',
  },
};
