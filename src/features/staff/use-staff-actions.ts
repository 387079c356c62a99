import { isRecentSync } from '@/domain/report-completeness';
import type { Role } from '@/domain/staff';
import { useFormatter, useTranslation } from '@/i18n';
import { resendInvitation, type StaffDetail, updateStaff } from '@/services/api/staff-api';
import { requestConfirmation } from '@/store/confirmation.store';
import { useOffice } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { getStaffErrorKey, type StaffRequest, useStaffMutation } from './staff-queries';

interface StaffActions {
  isPending: boolean;
  changeRole: (role: Role) => Promise<void>;
  deactivate: () => Promise<void>;
  reactivate: () => void;
  resend: () => void;
}

export function useStaffActions(member: StaffDetail): StaffActions {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const { clock } = useOffice().services;
  const { mutate, isPending } = useStaffMutation();
  const { uid, name, email, lastSyncAt } = member;

  function sendRequest(request: StaffRequest, successMessage: string): void {
    mutate(request, {
      onSuccess: () => showToast({ tone: 'success', message: successMessage }),
      onError: (error) => showToast({ tone: 'error', message: t(getStaffErrorKey(error)) }),
    });
  }

  function getDeactivationMessage(): string {
    const now = clock.getNow();
    if (lastSyncAt === null || isRecentSync(lastSyncAt, now)) {
      return t('staff.deactivate.message');
    }
    return t('staff.deactivate.unsentWarning', { time: formatRelativeTime(lastSyncAt, now) });
  }

  return {
    isPending,
    async changeRole(role) {
      if (role === member.role) return;
      const isConfirmed = await requestConfirmation({
        title: t('staff.changeRole.title', { name, role: t(`common.roles.${role}`) }),
        message: t(`staff.roleHints.${role}`),
        confirmLabel: t('staff.changeRole.action'),
      });
      if (!isConfirmed) return;
      sendRequest((api) => updateStaff(api, uid, { role }), t('staff.changeRole.done'));
    },
    async deactivate() {
      const isConfirmed = await requestConfirmation({
        title: t('staff.deactivate.title', { name }),
        message: getDeactivationMessage(),
        confirmLabel: t('staff.deactivate.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      sendRequest(
        (api) => updateStaff(api, uid, { active: false }),
        t('staff.deactivate.done', { name }),
      );
    },
    reactivate: () =>
      sendRequest(
        (api) => updateStaff(api, uid, { active: true }),
        t('staff.reactivated', { name }),
      ),
    resend: () =>
      sendRequest((api) => resendInvitation(api, uid), t('staff.invite.sent', { email })),
  };
}
