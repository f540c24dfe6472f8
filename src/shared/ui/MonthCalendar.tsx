import {addDays, getWeekStart} from '@tramo/domain';
import dayjs, {type Dayjs} from 'dayjs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {Touchable} from './Touchable';

const WEEKDAY_INDICES = [0, 1, 2, 3, 4, 5, 6];
/** Every month gets six weeks, so that the sheet keeps its height. */
const WEEK_INDICES = [0, 1, 2, 3, 4, 5];

interface MonthCalendarProps {
  /** The selected range, inclusive. For one date, both are that date. */
  firstDate: string;
  lastDate: string;
  /** Earlier days are disabled. */
  minDate?: string;
  onSelect: (date: string) => void;
}

export function MonthCalendar({
  firstDate,
  lastDate,
  minDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateParts, formatLongDate, firstWeekday} = useFormatters();
  const [month, setMonth] = useState(dayjs(firstDate).startOf('month'));
  const monthStart = month.format('YYYY-MM-DD');
  const gridStart = getWeekStart(monthStart, firstWeekday);

  function renderDay(day: Dayjs): ReactElement {
    const date = day.format('YYYY-MM-DD');
    const isBoundary = date === firstDate || date === lastDate;
    const isSelected = date >= firstDate && date <= lastDate;
    const isDisabled = minDate !== undefined && date < minDate;
    const unselectedColor =
      day.isSame(month, 'month') && !isDisabled ? 'text' : 'muted';
    return (
      <Touchable
        key={date}
        aria-label={formatLongDate(date)}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isSelected && styles.selected,
          isBoundary && styles.boundary,
        ]}>
        <AppText
          weight={isBoundary ? 'bold' : 'regular'}
          color={isBoundary ? 'onSolid' : unselectedColor}>
          {day.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText size="subtitle" weight="bold">
          {formatDateParts(monthStart, {month: 'long', year: 'numeric'})}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <View style={styles.week}>
        {WEEKDAY_INDICES.map(index => (
          <AppText
            key={index}
            size="caption"
            color="muted"
            align="center"
            style={styles.weekday}>
            {formatDateParts(addDays(gridStart, index), {weekday: 'short'})}
          </AppText>
        ))}
      </View>
      <View>
        {WEEK_INDICES.map(weekIndex => (
          <View key={weekIndex} style={styles.week}>
            {WEEKDAY_INDICES.map(index =>
              renderDay(dayjs(addDays(gridStart, 7 * weekIndex + index))),
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const DAY_SIZE = 44;

const useStyles = createStyleHook(palette => ({
  week: {flexDirection: 'row', justifyContent: 'space-around'},
  weekday: {width: DAY_SIZE},
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: {backgroundColor: palette.soft.brand},
  boundary: {backgroundColor: palette.brand},
}));
