import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { goBack } from '@/components/navigation';
import { RequestErrorView } from '@/components/RequestErrorView';
import {
  Avatar,
  Banner,
  Button,
  CardList,
  ListRow,
  Screen,
  SkeletonList,
  Text,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import type { StaffDetail } from '@/services/api/staff-api';

import { useStaffList } from './staff-queries';
import { useLastSyncText } from './use-last-sync-text';

const STATUS_ORDER: StaffDetail['status'][] = ['active', 'invited', 'deactivated'];

export function StaffListScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useStaffList();
  const members = useMemo(() => data && [...data].sort(compareMembers), [data]);

  function renderBody(): ReactElement {
    if (members === undefined) {
      return error ? (
        <RequestErrorView error={error} onRetry={() => void refetch()} />
      ) : (
        <SkeletonList />
      );
    }
    return (
      <>
        {members.length === 1 && <Banner message={t('staff.onlyYou')} />}
        <CardList
          data={members}
          keyExtractor={({ uid }) => uid}
          getSectionTitle={({ status }) => t(`staff.statuses.${status}`)}
          renderRow={(member) => <StaffRow member={member} />}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('staff.title')}
      onBack={goBack}
      body="list"
      footer={
        members && (
          <Button
            icon="account-plus-outline"
            label={t('staff.invite.title')}
            onPress={() => router.push('/invite-staff')}
          />
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}

function StaffRow({ member }: { member: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={member.name === member.email ? undefined : member.email}
      onPress={() => router.push(`/staff/${member.uid}`)}
    >
      <Text preset="caption" color="muted">
        <Text preset="captionStrong" color="primary">
          {t(`common.roles.${member.role}`)}
        </Text>
        {` · ${lastSyncText}`}
      </Text>
    </ListRow>
  );
}

function compareMembers(first: StaffDetail, second: StaffDetail): number {
  const statusDifference = STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status);
  return statusDifference || first.name.localeCompare(second.name);
}
