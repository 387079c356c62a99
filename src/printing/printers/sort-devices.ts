import type { BluetoothDevice } from '@/services/bluetooth-transport';

const IMAGING_MAJOR_DEVICE_CLASS = 0x0600;
const PRINTER_NAME_PATTERN =
  /print|thermal|\bpos|^(mpt|mtp|rpp|pt|xp|zj|tm|spp)[-_ ]?(\d|ii|[a-z]\d)/i;

export function isLikelyPrinter(device: BluetoothDevice): boolean {
  return (
    device.majorDeviceClass === IMAGING_MAJOR_DEVICE_CLASS ||
    PRINTER_NAME_PATTERN.test(device.name ?? '')
  );
}

function getRank(device: BluetoothDevice): number {
  if (isLikelyPrinter(device)) return 0;
  return device.name ? 1 : 2;
}

/** Likely printers first and unnamed devices last. Printers misreport their class, so none is dropped. */
export function sortDevices(devices: readonly BluetoothDevice[]): BluetoothDevice[] {
  return [...devices].sort((first, second) => getRank(first) - getRank(second));
}
