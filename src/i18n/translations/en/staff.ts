export const staff = {
  title: 'Staff',
  role: 'Role',
  onlyYou: 'Only you so far. Invite your clerks and guards by their Google e-mail.',
  statuses: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  roleHints: {
    clerk: 'Sells, issues tickets and scans',
    guard: 'Only scans tickets and purji',
    admin: 'Does everything: prices, staff, voids',
  },
  syncedAgo: 'Synced {{time}}',
  notSignedIn: 'Not signed in yet',
  neverSynced: 'Never synced',
  invite: {
    title: 'Invite staff',
    email: 'E-mail',
    emailHint: 'The Google account that they will sign in with.',
    submit: 'Send invitation',
    sent: 'Invited {{email}}.',
  },
  resend: 'Resend invitation',
  reactivate: 'Reactivate',
  reactivated: '{{name}} can sign in again.',
  changeRole: {
    title: 'Change {{name}} to {{role}}?',
    action: 'Change role',
    done: 'Role changed.',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message: 'They are signed out at their next sync. Their records stay.',
    unsentWarning:
      'Their phone last synced {{time}} and may hold unsent records. They are signed out at their next sync; someone else must then sign in on that phone to send them.',
    done: '{{name}} is deactivated.',
  },
  errors: {
    exists: 'This e-mail is already on your staff list.',
    lastAdmin:
      'The office needs one active admin who has signed in. Make someone else an admin first.',
    alreadyJoined: 'They have already signed in.',
  },
} as const;
