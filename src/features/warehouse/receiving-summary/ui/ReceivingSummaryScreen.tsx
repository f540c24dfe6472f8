import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {VirtualList} from '@/shared/ui/VirtualList';
import {useReceivingSummary} from '../model/useReceivingSummary';
import {SummaryRowView} from './SummaryRowView';

export function ReceivingSummaryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summary = useReceivingSummary();
  const {query, rows, isSharing, shareSummary} = summary;

  return (
    <Screen
      title={t('receivingSummary.title')}
      footer={
        rows.length > 0 && (
          <Button
            icon="share-variant-outline"
            label={t('receivingSummary.share')}
            isBusy={isSharing}
            onPress={shareSummary}
          />
        )
      }>
      <QueryView query={query}>
        {() => (
          <VirtualList
            items={rows}
            getKey={row => row.key}
            getItemType={row => row.type}
            renderItem={row => <SummaryRowView row={row} summary={summary} />}
            onRefresh={query.refetch}
            emptyState={
              <EmptyState
                icon="clipboard-check-outline"
                title={t('receivingSummary.emptyTitle')}
                message={t('receivingSummary.emptyMessage')}
                action={{
                  icon: 'file-upload-outline',
                  label: t('menu.Import'),
                  onPress: () => navigation.popTo('Main', {screen: 'Import'}),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
