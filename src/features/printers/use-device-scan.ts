import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { sortDevices } from '@/printing/printers/sort-devices';
import type { BluetoothDevice } from '@/services/bluetooth-transport';
import { useServices } from '@/store/app-context';

/** `denied` and `blocked` concern location: on Android 12 and later, scanning needs no more. */
export type ScanProblem = 'denied' | 'blocked' | 'location_off' | 'error';

export interface DeviceScan {
  state: 'idle' | 'scanning' | 'finished' | ScanProblem;
  devices: BluetoothDevice[];
  startScan: () => void;
}

export function useDeviceScan(): DeviceScan {
  const { bluetooth } = useServices();
  const [devices, setDevices] = useState<ReadonlyMap<string, BluetoothDevice>>(new Map());

  const { mutate, data, isPending, isError } = useMutation({
    async mutationFn(): Promise<DeviceScan['state']> {
      setDevices(new Map());
      const permission = await bluetooth.requestPermission('scan');
      if (permission !== 'granted') return permission;
      if (await bluetooth.needsLocationEnabled()) return 'location_off';
      await bluetooth.discoverDevices((device) =>
        setDevices((knownDevices) => new Map(knownDevices).set(device.address, device)),
      );
      return 'finished';
    },
  });

  useEffect(() => {
    if (!isPending) return;
    // Discovery left running would slow the first print. It ends by itself if this call fails.
    return () => void bluetooth.cancelDiscovery().catch(() => undefined);
  }, [bluetooth, isPending]);

  const settledState = isError ? 'error' : (data ?? 'idle');
  return {
    state: isPending ? 'scanning' : settledState,
    devices: sortDevices([...devices.values()]),
    startScan: () => mutate(),
  };
}
