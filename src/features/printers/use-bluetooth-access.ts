import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sortDevices } from '@/printing/printers/sort-devices';
import type { BluetoothDevice, BluetoothTransport } from '@/services/bluetooth-transport';
import { useServices } from '@/store/app-context';

import { DEVICE_QUERY_OPTIONS } from './device-query-options';

/** Turning Bluetooth on from the quick settings does not move the app to the background. */
const POLL_INTERVAL_MS = 1000;

export type BluetoothProblem = 'unsupported' | 'off' | 'denied' | 'blocked' | 'error';

export type BluetoothAccess =
  | { state: 'loading' }
  | { state: 'ready'; pairedDevices: BluetoothDevice[] }
  | { state: 'unavailable'; problem: BluetoothProblem };

async function getAccess(bluetooth: BluetoothTransport): Promise<BluetoothAccess> {
  const adapterState = await bluetooth.getAdapterState();
  if (adapterState !== 'unsupported' && !(await bluetooth.hasPermission('connect'))) {
    return { state: 'unavailable', problem: 'denied' };
  }
  if (adapterState !== 'on') return { state: 'unavailable', problem: adapterState };
  return { state: 'ready', pairedDevices: sortDevices(await bluetooth.getPairedDevices()) };
}

/** Asks for the permission on mount, then follows changes made in the system settings. */
export function useBluetoothAccess(): { access: BluetoothAccess; requestAccess: () => void } {
  const { bluetooth } = useServices();
  const query = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['bluetooth-access'],
    queryFn: () => getAccess(bluetooth),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const {
    mutate,
    data: permission,
    isPending,
  } = useMutation({
    mutationFn: () => bluetooth.requestPermission('connect'),
    onSettled: () => query.refetch(),
  });
  useEffect(() => mutate(), [mutate]);

  function resolveAccess(): BluetoothAccess {
    if (query.isError) return { state: 'unavailable', problem: 'error' };
    if (!query.data || isPending) return { state: 'loading' };
    const isDenied = query.data.state === 'unavailable' && query.data.problem === 'denied';
    return isDenied && permission === 'blocked'
      ? { state: 'unavailable', problem: 'blocked' }
      : query.data;
  }

  return { access: resolveAccess(), requestAccess: () => mutate() };
}
