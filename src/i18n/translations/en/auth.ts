export const auth = {
  signIn: {
    tagline: 'Bills and tickets for community forest counters',
    google: 'Sign in with Google',
    benefits: {
      offline: 'Sell with no signal',
      print: 'Use your own printer',
      verify: 'Scan tickets and purji',
    },
  },
  signedOut: {
    deactivated: 'Your admin has turned off your access, so you were signed out.',
    expired: 'You were signed out. Sign in again to continue.',
  },
  unsent: {
    title_one: '{{count}} record is not sent yet',
    title_other: '{{count}} records are not sent yet',
    message:
      'Nothing is lost. Sending continues when staff of the same office sign in on this phone. Do not uninstall the app.',
  },
  errors: {
    offline: 'Signing in needs the internet. Connect and try again.',
    incomplete: 'Sign-in did not finish. Try again.',
    emailNotVerified: 'Google has not verified this e-mail address. Use another account.',
    browser: 'Could not open the browser. Install Chrome and try again.',
  },
  choose: {
    title: 'Welcome to Salpat',
    offices: 'Choose an office',
    noOfficeTitle: 'No office yet',
    noOfficeMessage: 'Create one, or wait for your admin to invite you.',
    createHint: 'You become its admin',
    wait: 'I am waiting for an invitation',
    waitHint: 'For clerks and guards',
    otherAccount: 'Use another account',
  },
  create: {
    title: 'Create an office',
    name: 'Office name',
    code: 'Office code',
    nameExample: 'e.g. Baghmara Forest',
    codeExample: 'e.g. {{code}}',
    codeHint: '4 to 8 English letters or digits. It cannot be changed later.',
    firstBill: 'Every bill number starts with the code',
    codeFormat: 'Use 4 to 8 English letters or digits, with no spaces.',
    codeTaken: 'Another office has this code. Choose a different one.',
    submit: 'Create office',
  },
  waiting: {
    title: 'Waiting for an invitation',
    message: 'Ask your admin to invite {{email}} from the Staff screen, then check again.',
    check: 'Check again',
    notYet: 'No invitation yet.',
  },
} as const;
