import type { IconName } from '@/design-system';
import type { PrintFault } from '@/printing/print-outcome';

export const FAULT_ICONS: Record<PrintFault, IconName> = {
  printer_off: 'printer-off-outline',
  out_of_paper: 'paper-roll-outline',
  cover_open: 'printer-alert',
  overheated: 'printer-alert',
  bluetooth_off: 'bluetooth-off',
  permission_needed: 'lock-outline',
  timeout: 'timer-sand',
  no_printer: 'printer-off-outline',
  app_error: 'alert-circle-outline',
};
