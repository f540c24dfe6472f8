import {formatCell} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {KeyedPagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useExcludedRows} from '../model/useExcludedRows';

export function ImportExcludedRowsScreen({
  route,
}: ScreenProps<'ImportExcludedRows'>): ReactElement {
  const {t} = useTranslation();
  const {query, includeRow, isIncluding} = useExcludedRows(
    route.params.batchId,
  );
  return (
    <Screen title={t('importExclusions.title')}>
      <KeyedPagedList
        query={query}
        getKey={({row}) => String(row)}
        renderItem={({row, cells, exclusionReason}) => (
          <Row>
            <Column fill>
              <ListRow
                title={
                  joinDetails(
                    formatCell(cells.trackingCode),
                    formatCell(cells.recipientName),
                  ) || t('importRow.title', {row})
                }
                subtitle={joinDetails(
                  exclusionReason &&
                    t(`importExclusions.reason.${exclusionReason}`),
                  formatCell(cells.addressText),
                )}
              />
            </Column>
            <Button
              variant="text"
              label={t('importExclusions.include')}
              isBusy={isIncluding(row)}
              onPress={() => includeRow(row)}
            />
          </Row>
        )}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('importExclusions.emptyTitle')}
            message={t('importExclusions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
