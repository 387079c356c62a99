import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { OfficeHeader } from '@/components/OfficeHeader';
import { TabScreen } from '@/components/TabScreen';
import { Avatar, Badge, Icon, ListGroup, ListRow, Row, SectionHeader } from '@/design-system';
import { hasPermission } from '@/domain/staff';
import { useAttentionCount } from '@/features/attention';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { MENU_SECTIONS, type MenuItem } from './menu-sections';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { staff } = useOffice().session;
  const attentionCount = useAttentionCount();
  const sections = MENU_SECTIONS.filter(({ permission }) => hasPermission(staff.role, permission));

  return (
    <TabScreen header={<OfficeHeader />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={staff.name} />}
          title={staff.name}
          subtitle={`${t(`common.roles.${staff.role}`)} · ${staff.email}`}
        />
      </ListGroup>
      {sections.map(({ titleKey, items }) => (
        <Fragment key={titleKey}>
          <SectionHeader title={t(titleKey)} />
          <ListGroup>
            {items.map((item) => (
              <MenuRow
                key={item.route}
                item={item}
                count={item.route === '/attention' ? attentionCount : 0}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </TabScreen>
  );
}

function MenuRow({ item, count }: { item: MenuItem; count: number }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <ListRow
      icon={item.icon}
      tone={item.tone}
      title={t(item.titleKey)}
      onPress={() => router.push(item.route)}
      trailing={
        <Row gap="xs">
          {count > 0 && <Badge tone="danger" label={formatCount(count)} />}
          <Icon name="chevron-right" color="muted" />
        </Row>
      }
    />
  );
}
