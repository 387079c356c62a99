import { useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createOptionalTextSchema,
  createTextSchema,
  getChangedFields,
  useSchemaForm,
} from '@/components/form';
import { playHaptic } from '@/design-system';
import type { Customer, CustomerFields } from '@/domain/catalog';
import { findLikelyDuplicates, type LikelyDuplicate } from '@/domain/customer-index';
import { LIMITS } from '@/domain/limits';
import { createEdit } from '@/store/office-actions';
import { useOffice } from '@/store/office-context';

import { getCustomerIndex } from './customer-hooks';

const customerSchema = z.object({
  name: createTextSchema(),
  phone: createOptionalTextSchema(LIMITS.shortTextLength),
  address: createOptionalTextSchema(LIMITS.longTextLength),
  memberOfCfug: z.boolean(),
  memberNo: createOptionalTextSchema(LIMITS.shortTextLength),
  ward: createOptionalTextSchema(LIMITS.shortTextLength),
});

type CustomerFormValues = z.input<typeof customerSchema>;

export interface CustomerForm {
  control: Control<CustomerFormValues, unknown, CustomerFields>;
  isDirty: boolean;
  /** Found by the last submission, which therefore saved nothing. */
  duplicates: LikelyDuplicate[];
  saveError: unknown;
  markAsMember: () => void;
  submit: () => void;
  /** Saves although `duplicates` exist. */
  submitAnyway: () => void;
  dismissDuplicates: () => void;
}

interface CustomerFormOptions {
  /** The customer to edit; omit it to add one. */
  customer?: Customer;
  /** A search that found nobody; it fills the name, or the phone when it is a long number. */
  queryText?: string;
  onSaved: (customer: Customer) => void;
}

function createDefaultValues(customer: Customer | undefined, query: string): CustomerFormValues {
  const hasDigits = /[\d०-९]/.test(query);
  const isPhone = /^[\d०-९ +-]{7,}$/.test(query);
  return {
    name: customer?.name ?? (hasDigits ? '' : query),
    phone: customer?.phone ?? (isPhone ? query : ''),
    address: customer?.address ?? '',
    memberOfCfug: customer?.memberOfCfug ?? false,
    memberNo: customer?.memberNo ?? '',
    ward: customer?.ward ?? '',
  };
}

export function useCustomerForm({
  customer,
  queryText = '',
  onSaved,
}: CustomerFormOptions): CustomerForm {
  const office = useOffice();
  const { database } = office;
  const [original] = useState(customer);
  const [duplicates, setDuplicates] = useState<LikelyDuplicate[]>([]);
  const [saveError, setSaveError] = useState<unknown>(null);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState, setValue } = useSchemaForm(
    customerSchema,
    createDefaultValues(original, queryText.trim()),
  );

  /** An edit warns only of the duplicates that it would introduce. */
  function findNewDuplicates(fields: CustomerFields): LikelyDuplicate[] {
    const index = getCustomerIndex(database);
    const knownDuplicates = original ? findLikelyDuplicates(index, original) : [];
    const knownIds = new Set([original?.id, ...knownDuplicates.map((known) => known.customer.id)]);
    return findLikelyDuplicates(index, fields).filter((found) => !knownIds.has(found.customer.id));
  }

  function saveCustomer(fields: CustomerFields, allowsDuplicates: boolean): void {
    if (isSaved.current) return;
    const newDuplicates = allowsDuplicates ? [] : findNewDuplicates(fields);
    setDuplicates(newDuplicates);
    if (newDuplicates.length > 0) return;

    const changes = getChangedFields(fields, original);
    const edit = createEdit<'customer'>(office, original?.id ?? null, changes);
    try {
      database.customers.saveEdit(edit);
    } catch (error) {
      setSaveError(error);
      return;
    }
    isSaved.current = true;
    playHaptic('save');
    const savedCustomer = database.customers.get(edit.entityId);
    if (savedCustomer) onSaved(savedCustomer);
  }

  return {
    control,
    isDirty: formState.isDirty,
    duplicates,
    saveError,
    markAsMember: () => setValue('memberOfCfug', true, { shouldDirty: true }),
    submit: () => void handleSubmit((fields) => saveCustomer(fields, false))(),
    submitAnyway: () => void handleSubmit((fields) => saveCustomer(fields, true))(),
    dismissDuplicates: () => setDuplicates([]),
  };
}
