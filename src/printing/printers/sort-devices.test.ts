import { sortDevices } from './sort-devices';

describe('sortDevices', () => {
  it('keeps every device, with likely printers first and unnamed devices last', () => {
    const devices = [
      { address: '1', name: null, majorDeviceClass: null },
      { address: '2', name: 'Earbuds', majorDeviceClass: 0x0400 },
      { address: '3', name: 'RPP02N', majorDeviceClass: 0x1f00 },
      { address: '4', name: 'Counter', majorDeviceClass: 0x0600 },
      { address: '5', name: 'InnerPrinter', majorDeviceClass: null },
    ];

    expect(sortDevices(devices).map(({ address }) => address)).toEqual(['3', '4', '5', '2', '1']);
  });
});
