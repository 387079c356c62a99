export const settings = {
  title: 'Settings',
  printer: 'Printer',
  noPrinter: 'None. Bills show on screen.',
  printerSummary: '{{name}} · {{paperMm}} mm',
  digits: 'Digits',
  calendar: 'Calendar',
  calendars: {
    bikram_sambat: 'Nepali (BS)',
    gregorian: 'English (AD)',
  },
  theme: 'Theme',
  themes: {
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  version: 'Salpat {{version}} · Phone {{device}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything is sent. You will need the internet to sign in again.',
    unsent_one:
      '{{count}} record is not sent yet. It stays on this phone until someone from this office signs in, which needs the internet.',
    unsent_other:
      '{{count}} records are not sent yet. They stay on this phone until someone from this office signs in, which needs the internet.',
  },
} as const;
