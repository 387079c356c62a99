export const home = {
  language: 'Language',
  tabs: { sell: 'Sell', tickets: 'Tickets', scan: 'Scan', more: 'More' },
  badge: {
    pending: '{{count}} to send',
    conflicts: '{{count}} to check',
    offline: 'Offline',
    failed: 'Sync failed',
    syncing: 'Syncing',
    synced: 'Synced',
  },
  crash: {
    restart: 'Open again',
    unexpected: {
      title: 'Salpat ran into a problem',
      message: 'Every saved bill and scan is safe on this phone.',
    },
    outdated: {
      title: 'Update Salpat',
      message:
        'A newer version saved the records on this phone. They are safe. Install the latest version to open them.',
    },
  },
  clock: {
    skewed: "This phone's time is wrong. Bills and entries will show the wrong time.",
    wrong_date: "This phone's date is wrong. Correct it to sell or confirm entries.",
    openSettings: 'Set date and time',
  },
} as const;
