import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  RECORD_ICONS,
  type RecordKind,
} from '@/entities/company/model/recordIcons';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {usePermission} from '@/shared/services/storeHooks';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView, type QueryState} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {CardList} from '@/shared/ui/VirtualList';
import type {SettingsRecord} from '../model/useRecordForm';

const MIN_SEARCHABLE_RECORD_COUNT = 7;

interface RecordRow {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Searchable text that the row does not show. */
  keywords?: string;
}

interface RecordListScreenProps<Item> {
  kind: RecordKind;
  query: QueryState<Item[]>;
  getRow: (record: Item) => RecordRow;
  /** Receives undefined to create a record. */
  onOpenForm: (record?: Item) => void;
}

/** The list of one kind of settings record, with the inactive ones last. */
export function RecordListScreen<Item extends SettingsRecord>({
  kind,
  query,
  getRow,
  onOpenForm,
}: RecordListScreenProps<Item>): ReactElement {
  const {t} = useTranslation();
  const canEdit = usePermission('editSettings');
  const [searchText, setSearchText] = useState('');
  const isSearchable =
    searchText !== '' ||
    (query.data?.length ?? 0) >= MIN_SEARCHABLE_RECORD_COUNT;

  function selectVisibleRecords(records: Item[]): Item[] {
    const matches = records.filter(record => {
      const {title, subtitle, keywords} = getRow(record);
      return matchesSearch([title, subtitle, keywords], searchText);
    });
    return [
      ...matches.filter(record => record.active),
      ...matches.filter(record => !record.active),
    ];
  }

  function renderRecord(record: Item): ReactElement {
    const {title, subtitle, leading} = getRow(record);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          leading ?? (
            <Icon
              name={RECORD_ICONS[kind]}
              color={record.active ? 'brand' : 'muted'}
            />
          )
        }
        trailing={
          record.active ? (
            <Icon name="chevron-right" />
          ) : (
            <Badge label={t(`records.${kind}.inactive`)} />
          )
        }
        onPress={() => onOpenForm(record)}
      />
    );
  }

  return (
    <Screen
      title={t(`records.${kind}.listTitle`)}
      headerBottom={
        isSearchable && (
          <SearchField
            label={t('common.search')}
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            icon="plus"
            label={t(`records.${kind}.add`)}
            onPress={() => onOpenForm()}
          />
        )
      }>
      <QueryView query={query}>
        {records => (
          <CardList
            items={selectVisibleRecords(records)}
            getKey={record => record.id}
            renderItem={renderRecord}
            onRefresh={query.refetch}
            emptyState={
              records.length > 0 ? (
                <EmptyState
                  icon="magnify"
                  title={t('common.noResults')}
                  message={t('records.noResultsMessage')}
                />
              ) : (
                <EmptyState
                  icon={RECORD_ICONS[kind]}
                  title={t(`records.${kind}.emptyTitle`)}
                  message={t(`records.${kind}.emptyMessage`)}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
