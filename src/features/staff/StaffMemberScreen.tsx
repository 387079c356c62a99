import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { RequestErrorView } from '@/components/RequestErrorView';
import { StandardStateView } from '@/components/StandardStateView';
import {
  Avatar,
  Badge,
  Button,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
  type Tone,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import type { StaffDetail } from '@/services/api/staff-api';

import { RoleRows } from './RoleRows';
import { useStaffList } from './staff-queries';
import { useLastSyncText } from './use-last-sync-text';
import { useStaffActions } from './use-staff-actions';

const STATUS_TONES: Record<StaffDetail['status'], Tone> = {
  active: 'success',
  invited: 'info',
  deactivated: 'neutral',
};

export function StaffMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const { data: members, error, refetch } = useStaffList();
  const member = members?.find((candidate) => candidate.uid === uid);
  if (member) return <MemberDetails member={member} />;
  return (
    <Screen title={t('staff.title')} onBack={goBack}>
      {members && <StandardStateView state="notFound" />}
      {!members && error && <RequestErrorView error={error} onRetry={() => void refetch()} />}
      {!members && !error && <SkeletonList />}
    </Screen>
  );
}

function MemberDetails({ member }: { member: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText(member);
  const { isPending, changeRole, deactivate, reactivate, resend } = useStaffActions(member);
  const { name, email, role, status } = member;

  return (
    <Screen
      title={t('staff.title')}
      onBack={goBack}
      footer={
        <>
          {status === 'invited' && (
            <Button
              icon="email-sync-outline"
              label={t('staff.resend')}
              disabled={isPending}
              onPress={resend}
            />
          )}
          {status === 'deactivated' ? (
            <Button
              icon="account-check-outline"
              label={t('staff.reactivate')}
              disabled={isPending}
              onPress={reactivate}
            />
          ) : (
            <Button
              variant="dangerOutline"
              icon="account-off-outline"
              label={t('staff.deactivate.action')}
              disabled={isPending}
              onPress={() => void deactivate()}
            />
          )}
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={name === email ? undefined : email}
        >
          <Text preset="caption" color="muted">
            {lastSyncText}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`staff.statuses.${status}`)} />
        </ListRow>
      </ListGroup>
      <SectionHeader title={t('staff.role')} />
      <RoleRows
        value={role}
        disabled={isPending}
        onChange={(newRole) => void changeRole(newRole)}
      />
    </Screen>
  );
}
