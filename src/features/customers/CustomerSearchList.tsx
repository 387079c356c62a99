import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { StandardStateView } from '@/components/StandardStateView';
import { CardList, SearchField, SkeletonList } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { searchCustomers } from '@/domain/customer-index';
import { useTranslation } from '@/i18n';

import { useCustomerIndex } from './customer-hooks';
import { CustomerRow } from './CustomerRow';

interface CustomerSearchListProps {
  queryText: string;
  onQueryChange: (queryText: string) => void;
  onSelect: (customer: Customer) => void;
  selectedCustomerId?: string | null;
  /** Shown above the rows while there is no query. */
  header?: ReactElement;
  /** Shown in place of the search field and the list when the office has no customers. */
  emptyState: ReactElement;
}

export function CustomerSearchList({
  queryText,
  onQueryChange,
  onSelect,
  selectedCustomerId,
  header,
  emptyState,
}: CustomerSearchListProps): ReactElement {
  const { t } = useTranslation();
  const index = useCustomerIndex();
  const query = useDeferredValue(queryText);
  const customers = useMemo(() => searchCustomers(index ?? [], query), [index, query]);
  if (index === null) return <SkeletonList />;
  if (index.length === 0) return emptyState;
  return (
    <>
      <SearchField label={t('customers.search')} value={queryText} onChangeText={onQueryChange} />
      <CardList
        data={customers}
        scrollResetKey={query}
        keyExtractor={({ id }) => id}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === selectedCustomerId}
            onPress={() => onSelect(customer)}
          />
        )}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={
          <StandardStateView state="noResults" message={t('customers.noResults')} />
        }
      />
    </>
  );
}
