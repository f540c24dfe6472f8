import {ACTIVITY_RECORD_TYPES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUsers} from '@/entities/company/model/settingsLists';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FilterBar, OptionFilter} from '@/shared/ui/FilterBar';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useActivity} from '../model/useActivity';
import {ActivityRow} from './ActivityRow';

export function ActivityScreen(): ReactElement {
  const {t} = useTranslation();
  const {query, filter, changeFilter} = useActivity();
  const users = useUsers().data ?? [];

  return (
    <Screen title={t('activity.title')}>
      <FilterBar>
        <OptionFilter
          label={t('activity.typeFilter')}
          options={ACTIVITY_RECORD_TYPES.map(type => ({
            value: type,
            label: t(`activity.type.${type}`),
          }))}
          value={filter.recordType}
          onChange={recordType => changeFilter({recordType})}
        />
        <OptionFilter
          label={t('activity.actorFilter')}
          options={users.map(({id, name}) => ({value: id, label: name}))}
          value={filter.actorId}
          onChange={actorId => changeFilter({actorId})}
        />
      </FilterBar>
      <PagedList
        query={query}
        renderItem={entry => <ActivityRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
