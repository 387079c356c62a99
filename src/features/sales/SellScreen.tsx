import { type ReactElement, useState } from 'react';

import { ClockBanner } from '@/components/ClockBanner';
import { EmptyPriceListView } from '@/components/EmptyPriceListView';
import { LastBillRow } from '@/components/LastBillRow';
import { OfficeHeader } from '@/components/OfficeHeader';
import { TabScreen } from '@/components/TabScreen';
import { TakingsSummary } from '@/components/TakingsSummary';
import { Column, Spacer } from '@/design-system';
import { SetupChecklist } from '@/features/office';
import { useDatabaseQuery } from '@/store/database-hooks';
import { queryActiveProducts } from '@/store/home-queries';

import { CustomerRow } from './CustomerRow';
import { LineEditor } from './LineEditor';
import { PaymentSection } from './PaymentSection';
import { ProductGrid } from './ProductGrid';
import { createSaleDraftStore, SaleDraftContext } from './sale-draft.store';
import { SaleFooter } from './SaleFooter';
import { SaleLineList } from './SaleLineList';
import {
  useBackButtonGuard,
  useRepeatSaleRequests,
  useUnshownBillRecovery,
} from './use-draft-navigation';
import { useEditorScroll } from './use-editor-scroll';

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
            <EmptyPriceListView area="sales" icon="storefront-outline" />
          )}
        </Column>
      </TabScreen>
    </SaleDraftContext>
  );
}
