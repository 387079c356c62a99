import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { DateRange } from '@/domain/business-date';
import { useFormatter } from '@/i18n';
import { fetchWorkbook } from '@/services/api/reports-api';
import { XLSX_MIME_TYPE } from '@/services/mime-types';
import { useOffice } from '@/store/office-context';

/** Fetches the workbook of a range and opens the share sheet. Unmounting cancels it. */
export function useWorkbookExport(): UseMutationResult<void, Error, DateRange> {
  const { api, services, session } = useOffice();
  const { language } = useFormatter();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  return useMutation({
    mutationFn: async (range) => {
      abortController.current?.abort();
      abortController.current = new AbortController();
      const bytes = await fetchWorkbook(api, range, language, abortController.current.signal);
      const name = `${session.officeCode}_${range.startDate}_${range.endDate}.xlsx`;
      await services.files.shareFile({ name, mimeType: XLSX_MIME_TYPE, bytes });
    },
  });
}
