import {ROUTE_STATES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {RouteFilter} from '@/shared/navigation/routeParams';
import {useCompany} from '@/shared/services/SessionContext';
import {DateSheet} from '@/shared/ui/DateSheet';
import {FilterBar, OptionFilter} from '@/shared/ui/FilterBar';

interface RouteFilterBarProps {
  filter: RouteFilter;
  onChange: (filter: RouteFilter) => void;
}

export function RouteFilterBar({
  filter,
  onChange,
}: RouteFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {today} = useCompany();
  const dateSheet = useDisclosure();
  const {date, scope, state} = filter;

  return (
    <FilterBar>
      <OptionFilter<'today' | 'date'>
        label={t('route.date')}
        options={[
          {
            value: 'today',
            label: t('common.today'),
            description: t('routesBoard.todayScope'),
          },
          {
            value: 'date',
            label: date ? formatShortDate(date) : t('routesBoard.pickDate'),
          },
        ]}
        value={date ? 'date' : scope}
        onChange={value =>
          value === 'date' ? dateSheet.open() : onChange({state, scope: value})
        }
      />
      <OptionFilter
        label={t('routesBoard.state')}
        options={ROUTE_STATES.map(value => ({
          value,
          label: t(`routeState.${value}`),
        }))}
        value={state}
        onChange={value => onChange({...filter, state: value})}
      />
      <DateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        title={t('route.date')}
        value={date ?? today}
        onChange={value => onChange({state, date: value})}
      />
    </FilterBar>
  );
}
