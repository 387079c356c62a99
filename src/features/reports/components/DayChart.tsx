import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, Column, Row, SectionHeader, Text, useTheme } from '@/design-system';
import type { DayTakings } from '@/domain/report';
import { useFormatter, useTranslation } from '@/i18n';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 26;
const MAX_CORNER_RADIUS = 6;
const BAR_WIDTH_RATIO = 0.7;
/** Narrower bars touch, because a gap would be thinner than a pixel. */
const MIN_SPACED_SLOT_WIDTH = 3;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const LONGEST_MONTH_DAY_COUNT = 32;

/** Beyond a month, empty days at either end would squeeze the bars into a line. */
function trimEmptyDays(days: DayTakings[]): DayTakings[] {
  if (days.length <= LONGEST_MONTH_DAY_COUNT) return days;
  const hasBills = days.map((day) => day.billCount > 0);
  return days.slice(hasBills.indexOf(true), hasBills.lastIndexOf(true) + 1);
}

/** Returns the SVG path of the bar at `index`. One path holds a year of bars at little cost. */
function createBarPath(index: number, slotWidth: number, fraction: number): string {
  const ratio = slotWidth < MIN_SPACED_SLOT_WIDTH ? 1 : BAR_WIDTH_RATIO;
  const width = Math.min(slotWidth * ratio, MAX_BAR_WIDTH);
  const height = Math.max(fraction * CHART_HEIGHT, MIN_BAR_HEIGHT);
  const radius = Math.min(width / 2, height, MAX_CORNER_RADIUS);
  const left = (index + 0.5) * slotWidth - width / 2;
  return (
    `M${left} ${CHART_HEIGHT}v${radius - height}q0 ${-radius} ${radius} ${-radius}` +
    `h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${CHART_HEIGHT}z`
  );
}

function AxisLabels({ days }: { days: DayTakings[] }): ReactElement {
  const { formatDate, formatWeekday } = useFormatter();
  const hasWeekdays = days.length <= MAX_WEEKDAY_LABEL_COUNT;
  const labelledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  return (
    <Row gap="none" justify="space-between" aria-hidden>
      {days
        .filter((_day, index) => hasWeekdays || labelledIndexes.includes(index))
        .map(({ date }) => (
          <Column key={date} fills={hasWeekdays} align="center">
            <Text preset="caption" color="muted" shrinksToFit>
              {hasWeekdays ? formatWeekday(date) : formatDate(date, 'short')}
            </Text>
          </Column>
        ))}
    </Row>
  );
}

/** Names the best day until the user taps another. At least one day must have a bill. */
export function DayChart({ days: allDays }: { days: DayTakings[] }): ReactElement {
  const days = trimEmptyDays(allDays);
  const { t } = useTranslation();
  const { formatDate, formatMoneyCompact, formatWeekday } = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();

  const bestDay = days.reduce((best, day) => (day.total > best.total ? day : best));
  const selectedDay = days.find(({ date }) => date === tappedDate) ?? bestDay;
  const slotWidth = width / days.length;
  const createPath = (isIncluded: (day: DayTakings) => boolean): string =>
    days
      .map((day, index) =>
        isIncluded(day) ? createBarPath(index, slotWidth, day.total / (bestDay.total || 1)) : '',
      )
      .join('');
  const selectDay = ({ nativeEvent }: GestureResponderEvent): void =>
    setTappedDate(days[Math.floor(nativeEvent.locationX / slotWidth)]?.date);
  const moveSelection = (offset: number): void =>
    setTappedDate((days[days.indexOf(selectedDay) + offset] ?? selectedDay).date);

  const dateText = `${formatWeekday(selectedDay.date)}, ${formatDate(selectedDay.date, 'short')}`;
  const amountText = formatMoneyCompact(selectedDay.total);
  const billsText = t('common.counts.bills', { count: selectedDay.billCount });
  return (
    <>
      <SectionHeader title={t('reports.sections.days')} />
      <Card>
        <Row justify="space-between" gap="xs" wraps>
          <Column gap="none">
            <Text preset="bodyStrong">{dateText}</Text>
            <Text preset="caption" color="muted">
              {selectedDay === bestDay ? `${t('reports.bestDay')} · ${billsText}` : billsText}
            </Text>
          </Column>
          <Text preset="subtitle" color="primary">
            {amountText}
          </Text>
        </Row>
        <Column gap="xs">
          <View
            accessible
            role="slider"
            aria-label={t('reports.sections.days')}
            aria-valuetext={`${dateText}, ${amountText}`}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectDay}
            style={{ height: CHART_HEIGHT, pointerEvents: 'box-only' }}
          >
            <Svg width="100%" height={CHART_HEIGHT}>
              <Path d={createPath((day) => day.total === 0)} fill={colors.border} />
              <Path d={createPath((day) => day.total > 0)} fill={colors.primary} opacity={0.5} />
              <Path d={createPath((day) => day === selectedDay)} fill={colors.primary} />
            </Svg>
          </View>
          <AxisLabels days={days} />
        </Column>
      </Card>
    </>
  );
}
