export const more = {
  sections: {
    counter: 'Counter',
    office: 'Office',
    phone: 'This phone',
  },
  bills: 'Bills',
  reports: 'Reports',
  closings: 'Day closing',
  customers: 'Customers',
  chhapans: 'Chhapan records',
  attention: 'Needs attention',
  priceList: 'Price list',
  staff: 'Staff',
  officeProfile: 'Office profile',
  scanLog: "Today's scans",
  sync: 'Sync',
  settings: 'Settings',
} as const;
