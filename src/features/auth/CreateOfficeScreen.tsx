import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createTextSchema,
  createValidationMessage,
  FormTextField,
  useSchemaForm,
} from '@/components/form';
import { goBack, useDiscardGuard } from '@/components/navigation';
import { Button, HeroCard, Screen, Text } from '@/design-system';
import { formatBillNumber } from '@/domain/bill-number';
import { convertToLatinDigits } from '@/domain/digits';
import { useTranslation } from '@/i18n';
import { createOffice, createSession, fetchMemberships } from '@/services/api/accounts-api';
import { type ApiClient, ApiError } from '@/services/api/api-client';
import { useApp } from '@/store/app-context';
import { startSession } from '@/store/start-session';
import { useToday } from '@/store/time-hooks';

import { useAccountRequest } from './use-account-request';

const EXAMPLE_CODE = 'BAGH';

const officeSchema = z.object({
  name: createTextSchema(),
  code: z.string().check(
    z.overwrite((code: string) => convertToLatinDigits(code).trim().toUpperCase()),
    z.regex(/^[A-Z0-9]{4,8}$/, createValidationMessage('auth.create.codeFormat')),
  ),
});

export function CreateOfficeScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { isPending, runRequest } = useAccountRequest();
  const { control, formState, handleSubmit, setError } = useSchemaForm(officeSchema, {
    name: '',
    code: '',
  });
  useDiscardGuard(formState.isDirty);
  const typedCode = officeSchema.shape.code.safeParse(useWatch({ control, name: 'code' }));

  async function enterOffice(api: ApiClient, fields: z.output<typeof officeSchema>): Promise<void> {
    try {
      await startSession(app, await createOffice(api, fields));
    } catch (error) {
      if (!(error instanceof ApiError && error.failure === 'office_code_taken')) throw error;
      // An earlier attempt may have created the office and lost its reply.
      const memberships = await fetchMemberships(api);
      const ownOffice = memberships.find(({ officeCode }) => officeCode === fields.code);
      if (ownOffice) await startSession(app, await createSession(api, ownOffice.officeId));
      else setError('code', { message: createValidationMessage('auth.create.codeTaken') });
    }
  }

  const submitForm = handleSubmit((fields) => runRequest((api) => enterOffice(api, fields)));

  return (
    <Screen
      title={t('auth.create.title')}
      onBack={goBack}
      footer={
        <Button
          icon="check"
          label={t('auth.create.submit')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.create.name')}
        placeholder={t('auth.create.nameExample')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="code"
        label={t('auth.create.code')}
        placeholder={t('auth.create.codeExample', { code: EXAMPLE_CODE })}
        hint={t('auth.create.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <BillNumberExample officeCode={typedCode.data ?? EXAMPLE_CODE} />
    </Screen>
  );
}

function BillNumberExample({ officeCode }: { officeCode: string }): ReactElement {
  const { t } = useTranslation();
  const businessDate = useToday();
  return (
    <HeroCard>
      <Text preset="caption" color="onHeaderMuted">
        {t('auth.create.firstBill')}
      </Text>
      <Text preset="subtitle" color="onHeader">
        {formatBillNumber({ officeCode, deviceShort: 'D01', businessDate, sequence: 1 })}
      </Text>
    </HeroCard>
  );
}
