import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorMessageKey } from '@/components/error-messages';
import type { TranslationKey } from '@/i18n';
import { type ApiClient, ApiError } from '@/services/api/api-client';
import { fetchStaff, type StaffDetail } from '@/services/api/staff-api';
import { useOffice } from '@/store/office-context';

const STAFF_QUERY_KEY = ['staff'];

export type StaffRequest = (api: ApiClient) => Promise<StaffDetail>;

export function useStaffList(): UseQueryResult<StaffDetail[]> {
  const { api } = useOffice();
  return useQuery({ queryKey: STAFF_QUERY_KEY, queryFn: () => fetchStaff(api) });
}

/** The reply updates the cached list: an admin who gave up the role may not fetch it again. */
export function useStaffMutation(): UseMutationResult<StaffDetail, Error, StaffRequest> {
  const { api, syncEngine } = useOffice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: StaffRequest) => request(api),
    onSuccess(member) {
      queryClient.setQueryData<StaffDetail[]>(STAFF_QUERY_KEY, (members = []) => [
        ...members.filter(({ uid }) => uid !== member.uid),
        member,
      ]);
      void syncEngine.syncNow();
    },
  });
}

export function getStaffErrorKey(error: unknown): TranslationKey {
  const failure = error instanceof ApiError ? error.failure : null;
  if (failure === 'staff_exists') return 'staff.errors.exists';
  if (failure === 'last_admin') return 'staff.errors.lastAdmin';
  if (failure === 'staff_not_invited') return 'staff.errors.alreadyJoined';
  return getErrorMessageKey(error);
}
