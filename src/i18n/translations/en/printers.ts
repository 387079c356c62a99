export const printers = {
  title: 'Printer',
  connect: 'Connect a printer',
  checkAgain: 'Check again',
  setUpBluetooth: 'Set up Bluetooth',
  printWith: 'Print with',
  screenFallback: {
    title: 'Bills show on screen',
    message: 'Visitors take a photo of the bill and its QR code.',
  },
  types: {
    sunmi: { title: 'Built-in printer', hint: 'Found in this Sunmi device' },
    bluetooth: {
      title: 'Bluetooth printer',
      hint: 'A thermal receipt printer',
      changeHint: 'Tap to choose another',
    },
    none: { title: 'No printer', hint: 'Show bills on screen' },
  },
  status: {
    checking: 'Checking…',
    ready: 'Ready',
    printer_off: 'Printer is off',
    out_of_paper: 'Out of paper',
    cover_open: 'Cover is open',
    overheated: 'Printer is too hot',
    bluetooth_off: 'Bluetooth is off',
    permission_needed: 'Permission needed',
    timeout: 'Not responding',
    no_printer: 'Printer not found',
    app_error: 'Something went wrong',
  },
  advice: {
    printer_off: 'Turn it on and keep it near the phone. It works with one phone at a time.',
    out_of_paper: 'Put in a new roll and close the cover.',
    cover_open: 'Press the cover down until it clicks.',
    overheated: 'Let it cool in the shade for a few minutes.',
    bluetooth_off: 'Turn on the phone’s Bluetooth to print.',
    permission_needed: 'Allow Salpat to use nearby devices to print.',
    timeout: 'Check the paper, then turn the printer off and on.',
    no_printer: 'This phone cannot use that printer. Choose another way to print.',
    app_error: 'Try again. If it happens again, close and reopen the app.',
  },
  paper: {
    width: 'Paper width',
    millimetres: '{{widthMm}} mm',
    cut: 'Cut the paper',
    cutHint: 'Only if it has a cutter',
  },
  test: {
    title: 'Test print',
    printing: 'Printing…',
    printingHint: 'A short page is on its way to the printer.',
    question: 'Did it print clearly?',
    secondQuestion: 'Is this one clear?',
    questionHint: 'Look for whole words and a sharp QR code, with no odd symbols.',
    yes: 'Yes, it is clear',
    no: 'No, try another way',
    stillNo: 'No, still not clear',
    passed: 'The printer is ready for bills.',
    unclear: 'Check the printer',
    unclearAdvice:
      'Match the paper width to the roll and charge the printer. If the page is blank, turn the roll over.',
  },
  pairing: {
    title: 'Choose a printer',
    paired: 'Paired with this phone',
    nearby: 'Nearby',
    scanHint: 'Printer not listed? Turn it on, keep it close, and search.',
    scan: 'Search for printers',
    scanning: 'Searching…',
    unnamedDevice: 'Unnamed device',
    inUse: 'In use',
    inProgress: 'Pairing… The PIN is usually 0000 or 1234.',
    failed: 'Could not pair. Tap to try again with PIN 0000 or 1234.',
    turnOn: 'Turn on Bluetooth',
    allow: 'Allow',
  },
  bluetoothProblems: {
    unsupported: {
      title: 'No Bluetooth printing here',
      message:
        'This phone cannot use Bluetooth receipt printers. Bills can still be shown on screen or shared as a PDF.',
    },
    off: { title: 'Bluetooth is off', message: 'Turn it on to see the printers near you.' },
    denied: {
      title: 'Allow nearby devices',
      message: 'Salpat needs this permission to find your printer and send bills to it.',
    },
    blocked: {
      title: 'Permission is turned off',
      message: 'In the phone’s settings, open Permissions and allow Nearby devices.',
    },
    error: {
      title: 'Bluetooth is not responding',
      message: 'Turn Bluetooth off and on, then try again.',
    },
  },
  scanProblems: {
    nothing_found: {
      title: 'No new printer found',
      message: 'Check that it is on and not connected to another phone, then search again.',
    },
    location_off: {
      title: 'Location is off',
      message: 'This phone finds printers only while location is on. Turn it on and search again.',
    },
    denied: {
      title: 'Allow location to search',
      message:
        'Android asks for it to find printers. Salpat never reads where you are. Search again to allow it.',
    },
    blocked: {
      title: 'Location permission is off',
      message: 'In the phone’s settings, open Permissions and allow Location, then search again.',
    },
    error: { title: 'Could not search', message: 'Turn Bluetooth off and on, then search again.' },
  },
} as const;
