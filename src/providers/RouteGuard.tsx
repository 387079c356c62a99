import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { StandardStateView } from '@/components/StandardStateView';
import { Screen } from '@/design-system';
import type { Permission } from '@/domain/staff';
import { usePermission } from '@/store/office-context';

/** A route outside these groups is for admins only. */
const PERMISSIONS_BY_GROUP: Record<string, Permission> = {
  '(tabs)': 'scan',
  '(staff)': 'scan',
  '(counter)': 'sell',
};

interface RouteGuardProps {
  routeName: string;
  children: ReactElement;
}

/** Checks the role against the route's directory, so that no link reaches a forbidden screen. */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactElement {
  const [group = ''] = routeName.split('/');
  const isAllowed = usePermission(PERMISSIONS_BY_GROUP[group] ?? 'manageOffice');
  if (isAllowed) return children;
  return (
    <Screen onBack={goBack}>
      <StandardStateView state="notAllowed" />
    </Screen>
  );
}
