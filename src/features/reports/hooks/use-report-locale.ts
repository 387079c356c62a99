import { useFormatter, useTranslation } from '@/i18n';
import type { PaperLocale } from '@/printing';

export function useReportLocale(): PaperLocale {
  return { t: useTranslation().t, formatter: useFormatter() };
}
