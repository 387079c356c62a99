import type { ReactElement } from 'react';

import { useUpdateSettings } from '@/components/use-update-settings';
import { ChipGroup, ListGroup, SectionHeader, SwitchRow } from '@/design-system';
import type { PaperWidthMm } from '@/domain/device-settings';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

const PAPER_WIDTHS_MM: PaperWidthMm[] = [58, 80];

export function PaperSettings(): ReactElement {
  const { t } = useTranslation();
  const paperMm = useSettings((settings) => settings.paperMm);
  const cutsPaper = useSettings((settings) => settings.cutsPaper);
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeader title={t('printers.paper.width')} />
      <ChipGroup
        label={t('printers.paper.width')}
        options={PAPER_WIDTHS_MM.map((widthMm) => ({
          value: widthMm,
          label: t('printers.paper.millimetres', { widthMm }),
        }))}
        value={paperMm}
        onChange={(widthMm) => updateSettings({ paperMm: widthMm })}
      />
      <ListGroup>
        <SwitchRow
          icon="content-cut"
          title={t('printers.paper.cut')}
          subtitle={t('printers.paper.cutHint')}
          value={cutsPaper}
          onValueChange={(value) => updateSettings({ cutsPaper: value })}
        />
      </ListGroup>
    </>
  );
}
