import type { ReactElement } from 'react';

import {
  Card,
  Column,
  createStyles,
  KindIcon,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
  useTheme,
} from '@/design-system';
import type { ReportItem } from '@/domain/report';

import { useReportLocale } from '../hooks/use-report-locale';
import { formatItemVolume, formatPaymentSplit } from '../report-text';

/** Products and ticket types, each with a bar relative to the first, which is the largest. */
export function ItemSection({ items }: { items: ReportItem[] }): ReactElement {
  const styles = useStyles();
  const locale = useReportLocale();
  const { kindColors } = useTheme();
  const { formatName, formatAmountCompact } = locale.formatter;
  const largestTotal = items[0]?.total ?? 0;
  return (
    <>
      <SectionHeader title={locale.t('reports.sections.items')} />
      <Card style={styles.card}>
        {items.map((item) => (
          <Row key={item.key} accessible>
            <KindIcon kind={item.kind} size={44} />
            <Column fills gap="xs">
              <Row gap="sm" align="baseline">
                <Text preset="bodyStrong" style={styles.name}>
                  {`${formatName(item)} `}
                  <Text preset="caption" color="muted">
                    {formatItemVolume(item, locale).replace(' ', '\u00a0')}
                  </Text>
                </Text>
                <Text preset="label">{formatAmountCompact(item.total)}</Text>
              </Row>
              <ProgressBar
                fraction={item.total / largestTotal}
                color={kindColors[item.kind].foreground}
              />
              <Text preset="caption" color="muted">
                {formatPaymentSplit(item, locale)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  name: { flex: 1 },
}));
