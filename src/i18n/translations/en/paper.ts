export const paper = {
  office: { phone: 'Phone', pan: 'PAN' },
  bill: {
    number: 'Bill no.',
    clerk: 'Clerk',
    inWords: 'In words: {{words}}',
    paymentReference: 'Reference',
    copyStamp: 'COPY / प्रतिलिपि {{copyNumber}}',
    voidStamp: 'VOID / रद्द',
    voidReason: 'Reason',
    voidedBy: 'Voided by',
  },
  sale: { customer: 'Customer', markNo: 'Mark no.', memberPrice: 'Member price' },
  ticket: {
    leadName: 'Lead name',
    vehicleNo: 'Vehicle no.',
    bands: {
      adults: 'Adult {{headCount}} × {{price}}',
      children: 'Child {{headCount}} × {{price}}',
      saarc: 'SAARC {{headCount}} × {{price}}',
      foreigners: 'Foreigner {{headCount}} × {{price}}',
    },
    flatFees: {
      elephant_ride: 'Elephant fee',
      jeep_safari: 'Jeep fee',
      jungle_pass: 'Group fee',
      machan: 'Machan fee',
      canoe: 'Canoe fee',
    },
  },
  pass: {
    qrLabel: 'QR code: {{title}}',
    ticket: { title: 'Entry ticket', validity: 'Visit date {{date}}' },
    purji: { title: 'Grass purji', validity: 'Valid until {{date}}' },
  },
  testPage: {
    title: 'Test print',
    paperWidth: '{{paperMm}} mm paper',
    hint: 'The printer is ready if the box has four sides and the text is clear.',
  },
} as const;
