import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { Button, ChipGroup, Screen } from '@/design-system';
import { type Product, PRODUCT_KINDS, TICKET_KINDS, type TicketType } from '@/domain/catalog';
import { sortCatalogEntries } from '@/domain/catalog-order';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { createProductRow, createTicketTypeRow } from './price-list-rows';
import { PriceListSection, type SectionName, SECTIONS } from './PriceListSection';

const SECTION_NAMES: readonly SectionName[] = ['products', 'tickets'];

function queryPriceList(database: LocalDatabase): {
  products: Product[];
  ticketTypes: TicketType[];
} {
  return {
    products: sortCatalogEntries(database.products.list()),
    ticketTypes: sortCatalogEntries(database.ticketTypes.list()),
  };
}

export function PriceListScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ section?: string }>();
  const [section, setSection] = useState<SectionName>(
    params.section === 'tickets' ? 'tickets' : 'products',
  );
  const { products, ticketTypes } = useDatabaseQuery(['product', 'ticketType'], queryPriceList);

  return (
    <Screen
      title={t('priceList.title')}
      onBack={goBack}
      footer={
        <Button
          icon="plus"
          label={t(`priceList.${section}.add`)}
          onPress={() => router.navigate(SECTIONS[section].formRoute)}
        />
      }
    >
      <ChipGroup
        label={t('priceList.title')}
        options={SECTION_NAMES.map((value) => ({
          value,
          label: t(`priceList.${value}.title`),
          icon: SECTIONS[value].icon,
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'products' ? (
        <PriceListSection
          section={section}
          rows={products.map((product) => createProductRow(product, t, formatter))}
          kinds={PRODUCT_KINDS}
          getKindName={(kind) => t(`common.productKinds.${kind}`)}
        />
      ) : (
        <PriceListSection
          section={section}
          rows={ticketTypes.map((ticketType) => createTicketTypeRow(ticketType, t, formatter))}
          kinds={TICKET_KINDS}
          getKindName={(kind) => t(`common.ticketKinds.${kind}`)}
        />
      )}
    </Screen>
  );
}
