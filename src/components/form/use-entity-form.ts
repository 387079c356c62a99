import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { playHaptic } from '@/design-system';
import type { EntityFieldsByType, EntityType } from '@/domain/catalog';
import { useTranslation } from '@/i18n';
import type { EntityRepository } from '@/local-db/entity-repository';
import { createEdit } from '@/store/office-actions';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { trySave } from '../error-messages';
import { goBack, useDiscardGuard } from '../navigation';
import { getChangedFields } from './changed-fields';
import { useSchemaForm } from './use-schema-form';

interface EntityFormOptions<Type extends EntityType, Input> {
  repository: EntityRepository<Type>;
  /** Null creates an entity. */
  entityId: string | null;
  schema: ZodMiniType<EntityFieldsByType[Type], Input>;
  /** Read on the first render only, so a pull does not replace what the user types. */
  defaultValues: DefaultValues<NoInfer<Input>>;
  savedMessage: string;
}

export interface EntityForm<Input extends FieldValues, Fields> extends UseFormReturn<
  Input,
  unknown,
  Fields
> {
  /** Saves at most once, then leaves the screen. A failed write shows why and keeps the form. */
  saveFields: (fields: Fields) => void;
}

/**
 * A screen's form for one entity, which asks before discarding. An edit carries only the fields that
 * the user changed, so it keeps another phone's concurrent change to the others.
 */
export function useEntityForm<Type extends EntityType, Input extends FieldValues>({
  repository,
  entityId,
  schema,
  defaultValues,
  savedMessage,
}: EntityFormOptions<Type, Input>): EntityForm<Input, EntityFieldsByType[Type]> {
  const { t } = useTranslation();
  const office = useOffice();
  const form = useSchemaForm(schema, defaultValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const isSaved = useRef(false);
  const [initialFields] = useState(() =>
    entityId === null ? undefined : schema.safeParse(defaultValues).data,
  );

  function saveFields(fields: EntityFieldsByType[Type]): void {
    if (isSaved.current) return;
    const edit = createEdit<Type>(office, entityId, getChangedFields(fields, initialFields));
    if (!trySave(t, () => repository.saveEdit(edit))) return;
    isSaved.current = true;
    playHaptic('save');
    showToast({ tone: 'success', message: savedMessage });
    allowLeaving();
    goBack();
  }

  return { ...form, saveFields };
}
