import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {OptionList} from '@/shared/ui/OptionSheet';
import type {RouteDispatch} from '../model/useRouteDispatch';

interface DispatchDateNoticeProps {
  routeDate: string;
  dispatch: RouteDispatch;
}

export function DispatchDateNotice({
  routeDate,
  dispatch: {dateConflict, keepDate, setKeepDate},
}: DispatchDateNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatLongDate, formatShortDate} = useFormatters();
  if (!dateConflict) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="calendar-alert"
        title={t('route.dateConflict.routeDate', {
          date: formatLongDate(routeDate),
        })}
        message={t(`route.dateConflict.${dateConflict}`)}
      />
      {dateConflict === 'past' && (
        <OptionList
          options={[
            {value: 'today', label: t('route.dateConflict.moveToToday')},
            {
              value: 'keep',
              label: t('route.dateConflict.keep', {
                date: formatShortDate(routeDate),
              }),
            },
          ]}
          value={keepDate ? 'keep' : 'today'}
          onChange={choice => setKeepDate(choice === 'keep')}
        />
      )}
    </>
  );
}
