import { type ReactElement, useState } from 'react';

import { ClockBanner } from '@/components/ClockBanner';
import { OfficeHeader } from '@/components/OfficeHeader';
import { TabScreen } from '@/components/TabScreen';
import { Column, Spacer } from '@/design-system';
import { PRODUCT_KINDS, type Product } from '@/domain/catalog';
import { SetupChecklist } from '@/features/office';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { CustomerRow } from './CustomerRow';
import { LastBillRow } from './LastBillRow';
import { LineEditor } from './LineEditor';
import { NoProductsView } from './NoProductsView';
import { PaymentSection } from './PaymentSection';
import { ProductGrid } from './ProductGrid';
import { createSaleDraftStore, SaleDraftContext } from './sale-draft.store';
import { SaleFooter } from './SaleFooter';
import { SaleLineList } from './SaleLineList';
import { TakingsSummary } from './TakingsSummary';
import {
  useBackButtonGuard,
  useRepeatSaleRequests,
  useUnshownBillRecovery,
} from './use-draft-navigation';
import { useEditorScroll } from './use-editor-scroll';

/** Oldest first within a kind, so that a tile keeps its position across renames and languages. */
function queryActiveProducts(database: LocalDatabase): Product[] {
  return database.products
    .list()
    .filter((product) => product.active)
    .sort(
      (first, second) =>
        PRODUCT_KINDS.indexOf(first.kind) - PRODUCT_KINDS.indexOf(second.kind) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        first.id.localeCompare(second.id),
    );
}

export function SellScreen(): ReactElement {
  const [store] = useState(createSaleDraftStore);
  const scrollRef = useEditorScroll(store);
  const products = useDatabaseQuery(['product'], queryActiveProducts);
  const hasProducts = products.length > 0;

  useBackButtonGuard(store);
  useRepeatSaleRequests(store);
  useUnshownBillRecovery();

  return (
    <SaleDraftContext value={store}>
      <TabScreen
        scrollRef={scrollRef}
        header={
          <OfficeHeader>
            <TakingsSummary />
          </OfficeHeader>
        }
        footer={hasProducts && <SaleFooter />}
      >
        <Column gap="sm" style={{ flexGrow: 1 }}>
          <ClockBanner />
          <SetupChecklist />
          <LastBillRow />
          {hasProducts ? (
            <>
              <Spacer />
              <CustomerRow />
              <SaleLineList />
              <ProductGrid products={products} />
              <LineEditor />
              <PaymentSection />
            </>
          ) : (
            <NoProductsView />
          )}
        </Column>
      </TabScreen>
    </SaleDraftContext>
  );
}
