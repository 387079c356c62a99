import type { ReactElement } from 'react';

import { type IconName, ListGroup, RadioRow } from '@/design-system';
import { type Role, ROLES } from '@/domain/staff';
import { useTranslation } from '@/i18n';

const ROLE_ICONS: Record<Role, IconName> = {
  clerk: 'storefront-outline',
  guard: 'shield-account-outline',
  admin: 'account-tie-outline',
};

interface RoleRowsProps {
  value: Role;
  onChange: (role: Role) => void;
  disabled?: boolean;
}

export function RoleRows({ value, onChange, disabled }: RoleRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {ROLES.map((role) => (
        <RadioRow
          key={role}
          icon={ROLE_ICONS[role]}
          title={t(`common.roles.${role}`)}
          subtitle={t(`staff.roleHints.${role}`)}
          isSelected={role === value}
          disabled={disabled}
          onPress={() => onChange(role)}
        />
      ))}
    </ListGroup>
  );
}
