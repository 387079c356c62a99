import type { ApiClient, Schemas } from './api-client';

export type StaffDetail = Schemas['StaffDetail'];
export type StaffInvitation = Schemas['StaffInvitation'];
export type StaffUpdate = Schemas['StaffUpdate'];

export function fetchStaff(api: ApiClient): Promise<StaffDetail[]> {
  return api.request({ url: '/staff' });
}

export function inviteStaff(api: ApiClient, data: StaffInvitation): Promise<StaffDetail> {
  return api.request({ method: 'POST', url: '/staff', data });
}

export function updateStaff(api: ApiClient, uid: string, data: StaffUpdate): Promise<StaffDetail> {
  return api.request({ method: 'PATCH', url: `/staff/${uid}`, data });
}

export function resendInvitation(api: ApiClient, uid: string): Promise<StaffDetail> {
  return api.request({ method: 'POST', url: `/staff/${uid}/invitation` });
}
