export const sync = {
  reasons: {
    malformed: 'The server could not read it. Show it to your admin.',
    total_mismatch: 'Its total does not match its lines. Show it to your admin.',
    other_office: 'It belongs to another office.',
    id_reused: 'The server already has a different version of it.',
    dependency_missing: 'It is waiting for its product, customer or chhapan to be sent.',
    author_not_signed_in: 'The person who made it must sign in on this phone.',
    uploader_role: 'Your role cannot send it. The person who made it must sign in.',
  },
} as const;
