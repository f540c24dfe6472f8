import {
  addDays,
  type PerformanceReport,
  type ReportPeriod,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {usePalette} from '@/shared/theme/themeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Divider, Row} from '@/shared/ui/layout';
import {layOutBars, type Bar} from '../model/layOutBars';

const CHART_HEIGHT = 88;
/** In the units of the view box, which is stretched to the card's width. */
const DAY_WIDTH = 10;
const BAR_WIDTH = 7;
const MAX_LABELED_DAY_COUNT = 7;

function LegendItem({
  color,
  label,
}: {
  color: 'success' | 'danger';
  label: string;
}): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="square" size={12} color={color} />
      <AppText size="caption" color="muted">
        {label}
      </AppText>
    </Row>
  );
}

function DayBar({bar}: {bar: Bar}): ReactElement {
  const palette = usePalette();
  const x = bar.dayIndex * DAY_WIDTH + (DAY_WIDTH - BAR_WIDTH) / 2;
  const completedHeight = bar.completedHeight * CHART_HEIGHT;
  const failedHeight = bar.failedHeight * CHART_HEIGHT;
  const completedTop = CHART_HEIGHT - completedHeight;
  return (
    <G>
      <Rect
        x={x}
        y={completedTop}
        width={BAR_WIDTH}
        height={completedHeight}
        fill={palette.success}
      />
      <Rect
        x={x}
        y={completedTop - failedHeight}
        width={BAR_WIDTH}
        height={failedHeight}
        fill={palette.danger}
      />
    </G>
  );
}

function DayLabel({
  date,
  bar,
}: {
  date: string;
  bar: Bar | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDateParts, formatLongDate, formatNumber} = useFormatters();
  const {completedStopCount = 0, failedStopCount = 0} = bar ?? {};
  return (
    <Column
      fill
      accessible
      align="center"
      aria-label={[
        formatLongDate(date),
        t('reports.completedCount', {count: completedStopCount}),
        t('reports.failedCount', {count: failedStopCount}),
      ].join(', ')}>
      <AppText size="caption" color="muted">
        {formatDateParts(date, {weekday: 'short'})}
      </AppText>
      {bar && (
        <AppText size="caption" weight="medium">
          {formatNumber(completedStopCount + failedStopCount)}
        </AppText>
      )}
    </Column>
  );
}

/** The first and the last date, around the count that the tallest bar stands for. */
function RangeLabels({
  maxStopCount,
  period,
}: {
  maxStopCount: number;
  period: ReportPeriod;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  return (
    <Row justify="space-between">
      <AppText size="caption" color="muted">
        {formatShortDate(period.dateFrom)}
      </AppText>
      <AppText size="caption" weight="medium">
        {t('reports.busiestDay', {stopCount: maxStopCount})}
      </AppText>
      <AppText size="caption" color="muted">
        {formatShortDate(period.dateTo)}
      </AppText>
    </Row>
  );
}

export function StopChart({
  report: {days, totals},
  period,
}: {
  report: PerformanceReport;
  period: ReportPeriod;
}): ReactElement {
  const {t} = useTranslation();
  const {bars, dayCount, maxStopCount} = layOutBars(days, period);

  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" weight="medium">
          {t('reports.stopsPerDay')}
        </AppText>
        <Row>
          <LegendItem
            color="success"
            label={t('reports.completedCount', {
              count: totals.completedStopCount,
            })}
          />
          <LegendItem
            color="danger"
            label={t('reports.failedCount', {count: totals.failedStopCount})}
          />
        </Row>
      </Row>
      <Column aria-hidden>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${dayCount * DAY_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none">
          {bars.map(bar => (
            <DayBar key={bar.date} bar={bar} />
          ))}
        </Svg>
        <Divider />
      </Column>
      {dayCount > MAX_LABELED_DAY_COUNT ? (
        <RangeLabels maxStopCount={maxStopCount} period={period} />
      ) : (
        <View style={styles.dayLabels}>
          {Array.from({length: dayCount}, (_, dayIndex) => (
            <DayLabel
              key={dayIndex}
              date={addDays(period.dateFrom, dayIndex)}
              bar={bars.find(bar => bar.dayIndex === dayIndex)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({dayLabels: {flexDirection: 'row'}});
