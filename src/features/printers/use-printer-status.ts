import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { PrintFault } from '@/printing/print-outcome';
import { useSettings } from '@/store/app-context';
import { useOffice } from '@/store/office-context';

import { DEVICE_QUERY_OPTIONS } from './device-query-options';

export interface PrinterStatusCheck {
  status: 'checking' | 'ready' | PrintFault;
  checkStatus: () => void;
}

/** Checks when the screen opens and when the printer changes. Polling would delay print jobs. */
export function usePrinterStatus(): PrinterStatusCheck {
  const office = useOffice();
  const printerType = useSettings((settings) => settings.printerType);
  const printerAddress = useSettings((settings) => settings.printerAddress);
  const { data, isError, isFetching, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['printer-status', printerType, printerAddress],
    queryFn: () => office.getPrinter().getStatus(),
    enabled: useIsFocused(),
  });
  const settledStatus = isError ? 'app_error' : data;
  return {
    status: isFetching || !settledStatus ? 'checking' : settledStatus,
    checkStatus: () => void refetch(),
  };
}
