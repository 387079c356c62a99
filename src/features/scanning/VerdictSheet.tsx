import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ClockBanner } from '@/components/ClockBanner';
import {
  Banner,
  Button,
  Column,
  createStyles,
  Icon,
  KeyValueRow,
  KindIcon,
  Row,
  Sheet,
  Text,
  type TextPreset,
} from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { canConfirmEntry } from './checkpoint';
import { formatItemSummary, type ItemSummary, summarizeItem } from './item-summary';
import type { VerdictStep } from './use-checkpoint';
import { VERDICT_APPEARANCES } from './verdict-appearance';
import { getVerdictCaption, getVerdictRows } from './verdict-text';

const VERDICT_ICON_SIZE = 64;
/** Longer titles take a smaller preset, so that they wrap to at most two lines at 320 points. */
const MAX_DISPLAY_TITLE_LENGTH = 10;
const MAX_HEADLINE_TITLE_LENGTH = 16;

interface VerdictSheetProps {
  step: VerdictStep;
  onConfirm: () => void;
  onEditCode: (text: string) => void;
  onClose: () => void;
}

function getTitlePreset(title: string): TextPreset {
  if (title.length <= MAX_DISPLAY_TITLE_LENGTH) return 'display';
  return title.length <= MAX_HEADLINE_TITLE_LENGTH ? 'headline' : 'title';
}

export function VerdictSheet(props: VerdictSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { verdict, errorKey } = props.step;
  const { status } = verdict;
  const { background, foreground, icon } = VERDICT_APPEARANCES[status];
  const title = t(`scanning.verdicts.${status}`);
  const caption = getVerdictCaption(verdict, useToday(), t, formatter);
  const summary = 'item' in verdict ? summarizeItem(verdict.item, t, formatter) : null;
  const rows = getVerdictRows(verdict, t, formatter);
  const hasAdvice = status === 'invalid' || status === 'unknown' || status === 'unconfirmed';

  const announcement = [title, caption, ...(summary ? [formatItemSummary(summary)] : [])].join(
    '. ',
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Sheet
      isOpen
      testID="verdict-sheet"
      onClose={props.onClose}
      headerColor={background}
      handleColor={foreground}
      header={
        <Row accessible role="heading" gap="lg" style={styles.header}>
          <Icon name={icon} size={VERDICT_ICON_SIZE} color={foreground} />
          <Column fills gap="none">
            <Text preset={getTitlePreset(title)} color={foreground}>
              {title}
            </Text>
            <Text preset="bodyLarge" color={foreground}>
              {caption}
            </Text>
          </Column>
        </Row>
      }
      footer={
        <>
          {errorKey && <Banner tone="danger" message={t(errorKey)} />}
          <VerdictActions {...props} />
        </>
      }
    >
      {summary && <ItemHeading {...summary} />}
      {status === 'wrong_date' && <ClockBanner />}
      {rows.length > 0 && (
        <Column gap="sm">
          {rows.map((row, index) => (
            <KeyValueRow key={index} {...row} />
          ))}
        </Column>
      )}
      {hasAdvice && <Text color="muted">{t(`scanning.advice.${status}`)}</Text>}
    </Sheet>
  );
}

function ItemHeading({ kind, title, amount }: ItemSummary): ReactElement {
  return (
    <Row accessible>
      <KindIcon kind={kind} />
      <Column fills>
        <Text preset="title" numberOfLines={3}>
          {title}
        </Text>
      </Column>
      {amount && (
        <Row gap="sm">
          <Text preset="display">{amount.value}</Text>
          <Text color="muted">{amount.unit}</Text>
        </Row>
      )}
    </Row>
  );
}

function VerdictActions({ step, onConfirm, onEditCode, onClose }: VerdictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { input, verdict } = step;
  if (canConfirmEntry(verdict)) {
    return (
      <>
        <Button label={t('scanning.confirmEntry')} icon="check" onPress={onConfirm} />
        <Button label={t('scanning.notNow')} variant="ghost" onPress={onClose} />
      </>
    );
  }
  const mayBeMistyped = input.source === 'manual' && !('item' in verdict);
  return (
    <>
      {mayBeMistyped && (
        <Button
          label={t('scanning.manualEntry.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => onEditCode(input.text)}
        />
      )}
      <Button label={t('scanning.scanNext')} icon="qrcode-scan" onPress={onClose} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
}));
