import { useOffice, usePermission } from '@/store/office-context';

/** Returns the clerk whose takings the reports cover, or null for an admin, who sees the office's. */
export function useReportClerk(): { uid: string; name: string } | null {
  const { staff } = useOffice().session;
  return usePermission('manageOffice') ? null : staff;
}
