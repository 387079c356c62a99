import type { ReactElement, ReactNode } from 'react';

import { GradientHeader } from '@/design-system';
import { useFormatter } from '@/i18n';
import { useOfficeProfile } from '@/store/database-hooks';
import { useToday } from '@/store/time-hooks';

import { SyncBadge } from './SyncBadge';

/** The header of the Home tabs: the office, today's date and the sync badge. */
export function OfficeHeader({ children }: { children?: ReactNode }): ReactElement {
  const { formatDate } = useFormatter();
  const office = useOfficeProfile();
  const today = useToday();
  return (
    <GradientHeader title={office?.name} subtitle={formatDate(today)} actions={<SyncBadge />}>
      {children}
    </GradientHeader>
  );
}
