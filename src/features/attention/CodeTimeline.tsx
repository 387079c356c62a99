import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { Schemas } from '@/services/api/api-client';

/** A code's entries and its void, in time order. */
export function CodeTimeline({ details }: { details: Schemas['CodeDetails'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { kind, itemKind, entries, entryCount, void: billVoid } = details;

  const entryRows = entries.map(({ guardName, headCount, at }, index) => (
    <ListRow
      key={index}
      icon="login"
      title={t('attention.timeline.admitted', { name: guardName })}
      subtitle={[
        formatDateTime(at),
        ...(itemKind === 'ticket' ? [t('common.counts.people', { count: headCount })] : []),
      ].join(' · ')}
    />
  ));
  if (billVoid !== null) {
    const earlierCount = entries.filter(({ at }) => at < billVoid.createdAt).length;
    entryRows.splice(
      earlierCount,
      0,
      <ListRow
        key={kind}
        icon="cancel"
        tone="danger"
        title={t('attention.timeline.voided', { name: billVoid.adminName })}
        subtitle={`${formatDateTime(billVoid.createdAt)} · ${billVoid.reason}`}
      />,
    );
  }

  return (
    <>
      <SectionHeader
        title={t('attention.sections.timeline')}
        detail={
          entryCount > entries.length
            ? t('attention.timeline.truncated', { shownCount: entries.length, entryCount })
            : undefined
        }
      />
      <ListGroup>{entryRows}</ListGroup>
    </>
  );
}
