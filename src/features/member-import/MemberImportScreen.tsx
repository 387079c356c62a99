import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { RequestErrorView } from '@/components/RequestErrorView';
import { Button, Card, KeyValueRow, Screen, SkeletonList, StateView, Text } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { ImportResult } from '@/services/api/member-import-api';

import { ImportGuide } from './ImportGuide';
import { PreviewList } from './PreviewList';
import { type ImportStep, useMemberImport } from './use-member-import';
import { useTemplateSharing } from './use-template-sharing';

function ImportSummary({ addedCount, existingCount, faultyCount }: ImportResult): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <>
      <StateView
        icon="check-circle"
        tone="success"
        title={t('memberImport.done.title', { count: addedCount })}
        message={t('memberImport.done.message')}
      />
      {existingCount + faultyCount > 0 && (
        <Card>
          <KeyValueRow label={t('memberImport.done.existing')} value={formatCount(existingCount)} />
          <KeyValueRow label={t('memberImport.done.faulty')} value={formatCount(faultyCount)} />
        </Card>
      )}
    </>
  );
}

function StepBody({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();
  switch (step.name) {
    case 'start':
      return <ImportGuide />;
    case 'checking':
      return (
        <>
          <Text color="muted">{t('memberImport.checking')}</Text>
          <SkeletonList />
        </>
      );
    case 'failed':
      return <RequestErrorView error={step.error} onRetry={step.retry} />;
    case 'refused':
      return (
        <StateView
          icon="file-alert-outline"
          tone="danger"
          title={t('memberImport.refused')}
          message={step.message}
        />
      );
    case 'preview':
      return <PreviewList preview={step.preview} />;
    case 'done':
      return <ImportSummary {...step.result} />;
  }
}

interface StepFooterProps {
  step: ImportStep;
  onPickFile: () => void;
}

function StepFooter({ step, onPickFile }: StepFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { isSharing, shareTemplate } = useTemplateSharing();
  const pickAction = {
    icon: 'file-upload-outline',
    label: t(step.name === 'start' ? 'memberImport.pickFile' : 'memberImport.pickOtherFile'),
    onPress: onPickFile,
  } as const;

  switch (step.name) {
    case 'checking':
      return null;
    case 'failed':
      return <Button variant="secondary" {...pickAction} />;
    case 'start':
    case 'refused':
      return (
        <>
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t('memberImport.shareTemplate')}
            isLoading={isSharing}
            onPress={shareTemplate}
          />
          <Button {...pickAction} />
        </>
      );
    case 'preview':
      if (step.preview.new.count === 0) return <Button {...pickAction} />;
      return (
        <>
          <Button variant="secondary" {...pickAction} disabled={step.isSaving} />
          <Button
            icon="account-plus-outline"
            label={t('memberImport.addMembers', { count: step.preview.new.count })}
            isLoading={step.isSaving}
            onPress={step.save}
          />
        </>
      );
    case 'done':
      return (
        <Button
          icon="account-group-outline"
          label={t('memberImport.done.showCustomers')}
          onPress={() => router.dismissTo('/customers')}
        />
      );
  }
}

export function MemberImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, pickFile } = useMemberImport();
  return (
    <Screen
      title={t('memberImport.title')}
      subtitle={step.name === 'start' ? undefined : step.fileName}
      onBack={goBack}
      body={step.name === 'preview' ? 'list' : 'scroll'}
      footer={<StepFooter step={step} onPickFile={pickFile} />}
    >
      <StepBody step={step} />
    </Screen>
  );
}
