import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchAttentionCount } from '@/services/api/attention-api';
import { useOffice, usePermission } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

const REFETCH_INTERVAL_MS = 60_000;

/** Returns the last known number of items to review; 0 before the first answer and for non-admins. */
export function useAttentionCount(): number {
  const { api } = useOffice();
  const isAdmin = usePermission('manageOffice');
  const { isRoleCurrent } = useSyncStatus();
  const isFocused = useIsFocused();
  const { data = 0 } = useQuery({
    queryKey: ['attention', 'count'],
    queryFn: () => fetchAttentionCount(api),
    enabled: isAdmin && isRoleCurrent && isFocused,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return isAdmin ? data : 0;
}
