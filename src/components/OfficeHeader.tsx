import type { ReactElement, ReactNode } from 'react';

import { Column, GradientHeader, Row, Text, useIsShortScreen } from '@/design-system';
import { useFormatter } from '@/i18n';
import { useOfficeProfile } from '@/store/database-hooks';
import { useToday } from '@/store/time-hooks';

import { SyncBadge } from './SyncBadge';

function OfficeTitle(): ReactElement {
  const { formatDate } = useFormatter();
  const office = useOfficeProfile();
  const today = useToday();
  return (
    <>
      <Text role="heading" preset="bodyStrong" color="onHeader" numberOfLines={1}>
        {office?.name}
      </Text>
      <Text preset="caption" color="onHeaderMuted" numberOfLines={1}>
        {formatDate(today)}
      </Text>
    </>
  );
}

/**
 * The header of the Home tabs: the office, today's date and the sync badge. On a short screen
 * `children` replace the office and the date.
 */
export function OfficeHeader({ children }: { children?: ReactNode }): ReactElement {
  const isSingleRow = useIsShortScreen() && children !== undefined;
  return (
    <GradientHeader>
      <Row gap="sm">
        <Column fills gap="none">
          {isSingleRow ? children : <OfficeTitle />}
        </Column>
        <Row style={{ maxWidth: '55%' }}>
          <SyncBadge />
        </Row>
      </Row>
      {!isSingleRow && children}
    </GradientHeader>
  );
}
