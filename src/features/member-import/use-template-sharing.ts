import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-messages';
import { useFormatter, useTranslation } from '@/i18n';
import { fetchMemberTemplate } from '@/services/api/member-import-api';
import { XLSX_MIME_TYPE } from '@/services/mime-types';
import { useOffice } from '@/store/office-context';

export function useTemplateSharing(): { isSharing: boolean; shareTemplate: () => void } {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { api, services } = useOffice();
  const { isPending, mutate } = useMutation({
    mutationFn: async () =>
      services.files.shareFile({
        name: 'member-register.xlsx',
        mimeType: XLSX_MIME_TYPE,
        bytes: await fetchMemberTemplate(api, language),
      }),
    onError: (error) => showErrorToast(t, error),
  });
  return { isSharing: isPending, shareTemplate: () => mutate() };
}
