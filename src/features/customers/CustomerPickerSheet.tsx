import { type ReactElement, useState } from 'react';

import { requestSheetClose } from '@/components/navigation';
import { Button, ListGroup, ListRow, Sheet, StateView } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { useTranslation } from '@/i18n';

import { CustomerFormBody, CustomerFormFooter } from './CustomerFormParts';
import { CustomerSearchList } from './CustomerSearchList';
import { useCustomerForm } from './use-customer-form';

interface CustomerPickerSheetProps {
  isOpen: boolean;
  /** Called after a dismissal and after `onSelect`. */
  onClose: () => void;
  /** Receives null for "No customer". */
  onSelect: (customer: Customer | null) => void;
  selectedCustomerId?: string | null;
}

/** Picks a customer, or adds one without leaving the screen underneath. */
export function CustomerPickerSheet({
  isOpen,
  ...props
}: CustomerPickerSheetProps): ReactElement | null {
  return isOpen ? <OpenCustomerPicker {...props} /> : null;
}

function OpenCustomerPicker({
  onClose,
  onSelect,
  selectedCustomerId,
}: Omit<CustomerPickerSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function selectCustomer(customer: Customer | null): void {
    onSelect(customer);
    onClose();
  }

  if (isAdding) {
    return (
      <NewCustomerSheet
        queryText={queryText}
        onSelect={selectCustomer}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('customers.picker.title')}
      body="list"
      footer={
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('customers.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <CustomerSearchList
        queryText={queryText}
        onQueryChange={setQueryText}
        onSelect={selectCustomer}
        selectedCustomerId={selectedCustomerId}
        header={
          <ListGroup>
            <ListRow
              icon="account-off-outline"
              tone="neutral"
              title={t('customers.picker.none')}
              trailing={null}
              onPress={() => selectCustomer(null)}
            />
          </ListGroup>
        }
        emptyState={
          <StateView
            icon="account-group-outline"
            title={t('customers.empty.title')}
            message={t('customers.picker.empty')}
          />
        }
      />
    </Sheet>
  );
}

interface NewCustomerSheetProps {
  queryText: string;
  onSelect: (customer: Customer) => void;
  onClose: () => void;
}

function NewCustomerSheet({ queryText, onSelect, onClose }: NewCustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useCustomerForm({ queryText, onSaved: onSelect });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      onRequestClose={() => requestSheetClose(t, form.isDirty, onClose)}
      title={t('customers.form.addTitle')}
      footer={<CustomerFormFooter form={form} />}
    >
      <CustomerFormBody form={form} onSelectDuplicate={onSelect} />
    </Sheet>
  );
}
