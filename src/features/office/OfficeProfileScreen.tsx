import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createOptionalTextSchema,
  createTextSchema,
  FormNumberField,
  FormScreen,
  FormTextField,
  useEntityForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ListGroup, ListRow } from '@/design-system';
import type { Office } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { useOfficeProfile } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

import { BillHeaderPreview } from './BillHeaderPreview';
import { LogoControls } from './LogoControls';

const profileSchema = z.object({
  name: createTextSchema(),
  address: createOptionalTextSchema(LIMITS.longTextLength),
  phone: createOptionalTextSchema(LIMITS.shortTextLength),
  pan: createOptionalTextSchema(LIMITS.shortTextLength),
});

export function OfficeProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOfficeProfile();
  if (!profile) return <NotFoundScreen title={t('office.profile.title')} />;
  return <ProfileForm profile={profile} />;
}

function ProfileForm({ profile }: { profile: Office }): ReactElement {
  const { t } = useTranslation();
  const { database } = useOffice();
  const { control, handleSubmit, saveFields } = useEntityForm({
    repository: database.offices,
    entityId: profile.id,
    schema: profileSchema,
    defaultValues: {
      name: profile.name,
      address: profile.address ?? '',
      phone: profile.phone ?? '',
      pan: profile.pan ?? '',
    },
    savedMessage: t('office.profile.saved'),
  });
  const typedFields = useWatch({ control });

  return (
    <FormScreen title={t('office.profile.title')} onSave={handleSubmit(saveFields)}>
      <BillHeaderPreview fields={{ ...profile, ...typedFields }} />
      <LogoControls logoVersion={profile.logoVersion} />
      <FormTextField
        control={control}
        name="name"
        label={t('office.profile.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('office.profile.address')}
        autoCapitalize="words"
        isOptional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('office.profile.phone')}
        inputMode="tel"
        isOptional
      />
      <FormNumberField control={control} name="pan" label={t('office.profile.pan')} isOptional />
      <ListGroup>
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title={t('office.profile.code', { code: profile.code })}
          subtitle={t('office.profile.codeHint')}
        />
      </ListGroup>
    </FormScreen>
  );
}
