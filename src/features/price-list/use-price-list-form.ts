import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { type EntityForm, useEntityForm } from '@/components/form';
import type { EntityByType, EntityFieldsByType } from '@/domain/catalog';
import { type Formatter, useFormatter, useTranslation } from '@/i18n';
import type { EntityRepository } from '@/local-db/entity-repository';

import { replacePrefill } from './form-values';

type EntryType = 'product' | 'ticketType';

interface PriceListFormOptions<Type extends EntryType, Values extends { kind: string }> {
  repository: EntityRepository<Type>;
  /** The first is the default. */
  kinds: readonly [Values['kind'], ...Values['kind'][]];
  schema: ZodMiniType<EntityFieldsByType[Type], Values>;
  createValues: (entry: EntityByType[Type], formatter: Formatter) => Values;
  createNewValues: (kind: Values['kind'], isStarter: boolean) => Values;
}

interface PriceListForm<Type extends EntryType, Values extends { kind: string }> extends EntityForm<
  Values,
  EntityFieldsByType[Type]
> {
  mode: 'blank' | 'starter' | 'edit' | 'notFound';
  /** Replaces the values that the previous kind prefilled, and keeps the typed ones. */
  changeKind: (kind: Values['kind']) => void;
}

/** The form of the entry that the route's `id` names, or of a new one, prefilled by `starter`. */
export function usePriceListForm<Type extends EntryType, Values extends { kind: string }>({
  repository,
  kinds,
  schema,
  createValues,
  createNewValues,
}: PriceListFormOptions<Type, Values>): PriceListForm<Type, Values> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, starter } = useLocalSearchParams<{ id?: string; starter?: string }>();
  const [entry] = useState(() => (id ? repository.get(id) : undefined));
  const starterKind = kinds.find((kind) => kind === starter);

  function createPrefill(kind: Values['kind']): Values {
    return entry
      ? { ...createValues(entry, formatter), kind }
      : createNewValues(kind, starterKind !== undefined);
  }

  const form = useEntityForm({
    repository,
    entityId: entry?.id ?? null,
    schema,
    defaultValues: createPrefill(entry?.kind ?? starterKind ?? kinds[0]) as DefaultValues<Values>,
    savedMessage: t('priceList.saved'),
  });

  function changeKind(kind: Values['kind']): void {
    const values = form.getValues();
    const nextValues = replacePrefill(values, createPrefill(values.kind), createPrefill(kind));
    form.reset(nextValues, { keepDefaultValues: true });
  }

  function getMode(): PriceListForm<Type, Values>['mode'] {
    if (id) return entry ? 'edit' : 'notFound';
    return starterKind ? 'starter' : 'blank';
  }

  return { ...form, mode: getMode(), changeKind };
}
