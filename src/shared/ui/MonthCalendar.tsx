import dayjs from 'dayjs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Calendar, type DateData} from 'react-native-calendars';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {Touchable} from './Touchable';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const WEEKDAY_INDICES = [0, 1, 2, 3, 4, 5, 6];

interface MonthCalendarProps {
  /** The selected range, inclusive. For one date, both are that date. */
  firstDate: string;
  lastDate: string;
  onSelect: (date: string) => void;
}

/** The library's header reads month names from a global locale, so this component draws its own. */
function HiddenHeader(): null {
  return null;
}

export function MonthCalendar({
  firstDate,
  lastDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateParts, formatLongDate} = useFormatters();
  const [month, setMonth] = useState(dayjs(firstDate));

  function renderDay({
    date,
    state,
  }: {
    date?: DateData;
    state?: string;
  }): ReactElement | null {
    if (!date) {
      return null;
    }
    const {dateString, day} = date;
    const isBoundary = dateString === firstDate || dateString === lastDate;
    const isSelected = dateString >= firstDate && dateString <= lastDate;
    const unselectedColor = state === 'disabled' ? 'muted' : 'text';
    return (
      <Touchable
        aria-label={formatLongDate(dateString)}
        aria-selected={isSelected}
        onPress={() => onSelect(dateString)}
        style={[
          styles.day,
          isSelected && styles.selected,
          isBoundary && styles.boundary,
        ]}>
        <AppText
          weight={isBoundary ? 'bold' : 'regular'}
          color={isBoundary ? 'onSolid' : unselectedColor}>
          {day}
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
          {formatDateParts(month.format(), {month: 'long', year: 'numeric'})}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row justify="space-around" style={styles.weekdays}>
        {WEEKDAY_INDICES.map(index => (
          <AppText
            key={index}
            size="caption"
            color="muted"
            align="center"
            style={styles.weekday}>
            {formatDateParts(month.day(index).format(), {weekday: 'short'})}
          </AppText>
        ))}
      </Row>
      <Calendar
        initialDate={month.format('YYYY-MM-DD')}
        showSixWeeks
        customHeader={HiddenHeader}
        dayComponent={renderDay}
        theme={CALENDAR_THEME}
      />
    </Column>
  );
}

const DAY_SIZE = 44;

const useStyles = createStyleHook(palette => ({
  weekdays: {gap: 0, paddingHorizontal: 5},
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
