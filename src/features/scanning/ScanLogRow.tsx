import type { ReactElement } from 'react';

import {
  Badge,
  type IconName,
  KindIcon,
  IconCircle,
  ListRow,
  Row,
  type Tone,
} from '@/design-system';
import { parseCodeId } from '@/domain/code-id';
import type { Scan, ScanRefusalReason } from '@/domain/scans';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useOffice } from '@/store/office-context';

import { formatItemSummary, summarizeItem } from './item-summary';

type ScanOutcome = 'admitted' | 'duplicate' | 'admittedVoid' | 'used' | ScanRefusalReason;

const REFUSAL_BADGE = { tone: 'danger', icon: 'close' } as const;
const OUTCOME_BADGES: Partial<Record<ScanOutcome, { tone: Tone; icon: IconName }>> = {
  admitted: { tone: 'success', icon: 'check' },
  duplicate: { tone: 'warning', icon: 'content-duplicate' },
  admittedVoid: { tone: 'danger', icon: 'alert-outline' },
  used: { tone: 'warning', icon: 'clock-outline' },
};

function getScanOutcome(scan: Scan, { scans, voids }: LocalDatabase): ScanOutcome {
  if (scan.result === 'used') return 'used';
  if (scan.result === 'invalid' || scan.codeId === null) return scan.reason ?? 'malformed';
  if (scans.getFirstEntry(scan.codeId)?.id !== scan.id) return 'duplicate';
  return voids.find(scan.codeId) ? 'admittedVoid' : 'admitted';
}

/** Does its own lookups, so that only the visible rows cost anything. */
export function ScanLogRow({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useOffice();
  const { codeId, itemKind } = scan;
  const fields = codeId !== null && itemKind !== null ? parseCodeId(codeId, itemKind) : null;
  const pass = codeId === null ? null : (database.passes.get(codeId) ?? null);
  const summary = fields && summarizeItem({ ...fields, pass }, t, formatter);
  const outcome = getScanOutcome(scan, database);
  const time = formatter.formatTime(scan.at);

  return (
    <ListRow
      testID="scan-log-row"
      leading={
        summary ? (
          <KindIcon kind={summary.kind} size={44} />
        ) : (
          <IconCircle icon="qrcode" tone="neutral" />
        )
      }
      title={summary ? formatItemSummary(summary) : t('scanning.log.unrecognizedCode')}
      subtitle={`${time} · ${scan.guardName}`}
    >
      <Row>
        <Badge
          {...(OUTCOME_BADGES[outcome] ?? REFUSAL_BADGE)}
          label={t(`scanning.log.outcomes.${outcome}`)}
        />
      </Row>
    </ListRow>
  );
}
