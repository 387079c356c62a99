import { useMutation } from '@tanstack/react-query';

import type { BluetoothDevice } from '@/services/bluetooth-transport';
import { useServices } from '@/store/app-context';

export interface DevicePairing {
  pendingAddress: string | null;
  failedAddress: string | null;
  pairDevice: (device: BluetoothDevice) => void;
}

/** `onPaired` is not called after unmounting. */
export function useDevicePairing(onPaired: (device: BluetoothDevice) => void): DevicePairing {
  const { bluetooth } = useServices();
  const { mutate, variables, isPending, isError } = useMutation({
    async mutationFn({ address }: BluetoothDevice): Promise<void> {
      const isPaired = await bluetooth.pairDevice(address);
      if (!isPaired) throw new Error(`Pairing failed: address=${address}`);
    },
  });
  return {
    pendingAddress: isPending ? variables.address : null,
    failedAddress: isError ? variables.address : null,
    pairDevice: (device) => mutate(device, { onSuccess: () => onPaired(device) }),
  };
}
