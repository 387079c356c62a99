export const attention = {
  title: 'Needs attention',
  offline: 'This list compares the records of every phone, so it needs the internet.',
  statuses: { label: 'Show', open: 'To review', reviewed: 'Reviewed' },
  empty: {
    open: {
      title: 'All clear',
      message: 'Oversold timber, tickets used twice and odd bills will show here as phones sync.',
    },
    reviewed: {
      title: 'Nothing reviewed yet',
      message: 'What you mark as reviewed stays here, with your name and the time.',
    },
  },
  history: {
    more: 'Show older',
    offline: 'Connect to see the rest.',
    failed: 'Could not load the rest',
  },
  itemKinds: { ticket: 'Ticket', purji: 'Purji' },
  kinds: {
    oversold_chhapan: {
      title: '{{markNo}} oversold by {{excess}}',
      summary: '{{sold}} was sold from a chhapan of {{volume}}.',
      advice:
        'Phones without internet can sell the same timber. Void a bill, or correct the volume if there was more wood.',
    },
    duplicate_entry: {
      title: '{{item}} used {{entryCount}} times',
      summary: 'Let in by {{guardNames}}.',
      advice:
        'The first entry stands. The later phone had not heard of it yet. Ask whether it was the same party.',
    },
    entry_after_void: {
      title: '{{item}} let in after its void',
      summary: '{{adminName}} voided it, then {{guardNames}} let it in.',
      advice:
        'The checkpoint had not heard of the void yet. The bill stays void. Check whether the money was returned.',
    },
    void_after_use: {
      title: '{{item}} voided after use',
      summary: '{{guardNames}} let it in, then {{adminName}} voided it.',
      advice: 'The bill is left out of the totals although it was used. Check the reason.',
    },
    unknown_code: {
      title: '{{item}} used, but no bill arrived',
      summary: '{{guardNames}} let it in over a day ago. No phone has sent its bill.',
      advice: 'Connect every counter phone to the internet. This clears when the bill arrives.',
    },
    clashing_numbers: {
      title_one: 'Bill number repeated',
      title_other: '{{count}} bill numbers repeated',
      summary: 'Phone {{deviceShort}} used no. {{numbers}} more than once on {{date}}.',
      advice: 'All these bills count in the totals. Void one only if it repeats the same sale.',
    },
    missing_numbers: {
      title_one: 'Bill number missing',
      title_other: '{{count}} bill numbers missing',
      summary: 'Phone {{deviceShort}} has not sent no. {{numbers}} from {{date}}.',
      advice:
        'Open Sync on that phone to see what is waiting. The bills on either side are shown below.',
    },
    unlisted_price: {
      title: 'Price not on the price list',
      summary: '{{clerkName}} sold {{prices}}.',
      advice:
        'The price list never had this price. If an admin changed it on that phone, this clears when they sync.',
    },
  },
  prices: {
    unitPrice: '{{name}} at {{price}}',
    memberPrice: '{{name}} at {{price}} for a member',
    priceAdult: '{{name}} at {{price}} an adult',
    priceChild: '{{name}} at {{price}} a child',
    priceSaarc: '{{name}} at {{price}} a SAARC visitor',
    priceForeigner: '{{name}} at {{price}} a foreigner',
    flatFee: '{{name}} with a fee of {{price}}',
  },
  sections: { timeline: 'What happened', bills_one: 'Bill', bills_other: 'Bills' },
  timeline: {
    admitted: 'Let in by {{name}}',
    voided: 'Voided by {{name}}',
    truncated: 'First {{shownCount}} of {{entryCount}}',
  },
  openChhapan: 'Chhapan {{markNo}}',
  review: {
    action: 'Mark as reviewed',
    author: 'Reviewed by {{name}} on {{time}}.',
    worsened: 'Worse since the review',
  },
  resolved: {
    title: 'No longer a problem',
    message: 'Later records have cleared this up.',
  },
} as const;
