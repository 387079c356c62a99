export const sync = {
  title: 'Sync',
  lastSync: 'Last synced {{time}}',
  never: 'Not synced yet',
  syncNow: 'Sync now',
  retry: 'Try all again',
  pending: '{{count}} waiting to be sent',
  rejected: '{{count}} not accepted',
  offline: 'No internet. Keep working: records go by themselves when it returns.',
  failures: {
    unreachable: 'The server is not answering. Keep working: the app tries again by itself.',
    server_error:
      'The server has a problem. Your records are safe, and the app tries again by itself.',
    storage_full: 'The phone is full. Free some space to sync.',
  },
  empty: {
    title: 'Everything is sent',
    message: 'Nothing is waiting on this phone.',
  },
  records: {
    sale: 'Sale',
    ticket: 'Ticket',
    void: 'Voided bill',
    scan: 'Scan',
    closing: 'Day closing',
  },
  edits: {
    office: 'Office profile',
    product: 'Product',
    ticketType: 'Ticket type',
    customer: 'Customer',
    chhapan: 'Chhapan',
  },
  unknownAuthor: 'the person who made it',
  reasons: {
    malformed: 'The server could not read it. It stays on this phone. Show it to your admin.',
    total_mismatch: 'Its amounts do not add up. It stays on this phone. Show it to your admin.',
    other_office: 'It refers to another office. Show it to your admin.',
    id_reused: 'The server holds a different copy of it. Show it to your admin.',
    dependency_missing: 'Waiting for its product, customer or chhapan to be sent first.',
    author_not_signed_in: 'Waiting for {{name}} to sign in on this phone.',
    uploader_role: 'Waiting for {{name}} or an admin to sign in on this phone.',
  },
} as const;
