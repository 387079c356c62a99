import { useFormatter, useTranslation } from '@/i18n';
import type { StaffDetail } from '@/services/api/staff-api';
import { useTimeValue } from '@/store/time-hooks';

export function useLastSyncText({ lastSyncAt, status }: StaffDetail): string {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  return useTimeValue((now) => {
    if (lastSyncAt !== null)
      return t('staff.syncedAgo', { time: formatRelativeTime(lastSyncAt, now) });
    return status === 'invited' ? t('staff.notSignedIn') : t('staff.neverSynced');
  });
}
