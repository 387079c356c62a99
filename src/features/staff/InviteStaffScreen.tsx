import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod/mini';

import { createEmailSchema, FormTextField, useSchemaForm } from '@/components/form';
import { goBack, useDiscardGuard } from '@/components/navigation';
import { Banner, Button, Screen, SectionHeader } from '@/design-system';
import { ROLES } from '@/domain/staff';
import { useTranslation } from '@/i18n';
import { inviteStaff } from '@/services/api/staff-api';
import { showToast } from '@/store/toast.store';

import { RoleRows } from './RoleRows';
import { getStaffErrorKey, useStaffMutation } from './staff-queries';

const invitationSchema = z.object({ email: createEmailSchema(), role: z.enum(ROLES) });

export function InviteStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useStaffMutation();
  const { control, handleSubmit, formState } = useSchemaForm(invitationSchema, {
    email: '',
    role: 'clerk',
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const allowLeaving = useDiscardGuard(formState.dirtyFields.email === true);

  const submitForm = handleSubmit((invitation) =>
    mutate((api) => inviteStaff(api, invitation), {
      onSuccess({ email }) {
        showToast({ tone: 'success', message: t('staff.invite.sent', { email }) });
        allowLeaving();
        goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('staff.invite.title')}
      onBack={goBack}
      footer={
        <Button
          icon="send-outline"
          label={t('staff.invite.submit')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      {error && <Banner tone="danger" message={t(getStaffErrorKey(error))} />}
      <FormTextField
        control={control}
        name="email"
        label={t('staff.invite.email')}
        hint={t('staff.invite.emailHint')}
        placeholder="name@gmail.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionHeader title={t('staff.role')} />
      <RoleRows value={roleField.value} onChange={roleField.onChange} />
    </Screen>
  );
}
