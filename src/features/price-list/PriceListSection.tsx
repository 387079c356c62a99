import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Badge,
  type Kind,
  KindIcon,
  KindTile,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  StateView,
} from '@/design-system';
import { useTranslation } from '@/i18n';

import type { PriceListRow } from './price-list-rows';

export const SECTIONS = {
  products: { icon: 'tag-multiple-outline', formRoute: '/product-form' },
  tickets: { icon: 'ticket-confirmation-outline', formRoute: '/ticket-type-form' },
} as const;

/** Above this, a long word no longer fits a third of a small screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

export type SectionName = keyof typeof SECTIONS;

interface PriceListSectionProps<SectionKind extends Kind> {
  section: SectionName;
  rows: readonly PriceListRow[];
  kinds: readonly SectionKind[];
  getKindName: (kind: SectionKind) => string;
}

/** The rows of one section, then a starter for each kind that has no row. */
export function PriceListSection<SectionKind extends Kind>({
  section,
  rows,
  kinds,
  getKindName,
}: PriceListSectionProps<SectionKind>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { icon, formRoute: pathname } = SECTIONS[section];
  const starterKinds = kinds.filter((kind) => !rows.some((row) => row.kind === kind));

  return (
    <>
      {rows.length === 0 ? (
        <StateView
          icon={icon}
          title={t(`priceList.${section}.emptyTitle`)}
          message={t('priceList.emptyMessage')}
        />
      ) : (
        <ListGroup>
          {rows.map(({ id, kind, name, price, details, isActive }) => (
            <ListRow
              key={id}
              leading={<KindIcon kind={kind} size={44} />}
              title={name}
              value={price}
              // No-break spaces keep each label with its amount when the line wraps.
              subtitle={details.map((detail) => detail.replace(/ /g, '\u00a0')).join(' · ')}
              onPress={() => router.navigate({ pathname, params: { id } })}
            >
              {!isActive && <Badge icon="eye-off-outline" label={t('priceList.inactive')} />}
            </ListRow>
          ))}
        </ListGroup>
      )}
      {rows.length > 0 && starterKinds.length > 0 && (
        <SectionHeader title={t('priceList.starters')} />
      )}
      <Row gap="sm" align="stretch" justify={rows.length === 0 ? 'center' : 'flex-start'} wraps>
        {starterKinds.map((kind) => (
          <KindTile
            key={kind}
            kind={kind}
            title={getKindName(kind)}
            style={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? styles.halfTile : styles.thirdTile}
            onPress={() => router.navigate({ pathname, params: { starter: kind } })}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  thirdTile: { flexGrow: 1, flexBasis: '30%', maxWidth: '32%' },
  halfTile: { flexGrow: 1, flexBasis: '45%', maxWidth: '49%' },
});
