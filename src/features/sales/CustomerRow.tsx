import { type ReactElement, useState } from 'react';

import { IconButton, ShortcutRow } from '@/design-system';
import { CustomerPickerSheet } from '@/features/customers';
import { useFormatter, useTranslation } from '@/i18n';

import { useSaleDraft } from './sale-draft.store';
import { useDraftCustomer } from './use-draft-customer';

export function CustomerRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const customer = useDraftCustomer();
  const updateDraft = useSaleDraft((draft) => draft.updateDraft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getDetail(): string | undefined {
    if (customer === null) return t('common.labels.optional');
    if (!customer.memberOfCfug) return undefined;
    return t('sales.customer.member', { memberNo: formatDigits(customer.memberNo ?? '') }).trim();
  }

  return (
    <>
      <ShortcutRow
        icon={customer ? 'account-outline' : 'account-plus-outline'}
        title={customer?.name ?? t('sales.customer.choose')}
        detail={getDetail()}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          customer && (
            <IconButton
              icon="close"
              variant="plain"
              label={t('sales.customer.remove')}
              onPress={() => updateDraft({ customerId: null })}
            />
          )
        }
      />
      <CustomerPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCustomerId={customer?.id}
        onSelect={(selectedCustomer) => updateDraft({ customerId: selectedCustomer?.id ?? null })}
      />
    </>
  );
}
