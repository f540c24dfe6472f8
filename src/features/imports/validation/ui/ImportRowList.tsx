import type {ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {CardSegment} from '@/shared/ui/Card';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {VirtualList} from '@/shared/ui/VirtualList';
import {describeErrorLimit} from '../model/rowErrors';
import type {ImportValidation} from '../model/useImportValidation';
import {useImportRowList, type RowListItem} from '../model/useImportRowList';
import {CodePrefixOffer} from './CodePrefixOffer';
import {GeneratedCodesBanner} from './GeneratedCodesBanner';
import {ImportCountsCard} from './ImportCountsCard';
import {ImportErrorCard} from './ImportErrorCard';
import {ImportOptionsSection} from './ImportOptionsSection';
import {PreviewRow, PreviewToggle} from './PreviewRows';
import {ResentRowsBanner} from './ResentRowsBanner';
import {RowConflictCard} from './RowConflictCard';

export function ImportRowList({
  batch,
  review,
}: {
  batch: ImportBatch;
  review: ImportValidation;
}): ReactElement {
  const {t} = useTranslation();
  const list = useImportRowList(batch);

  function renderItem(item: RowListItem, index: number): ReactElement {
    const isLast = index === list.items.length - 1;
    switch (item.type) {
      case 'error':
        // The key keeps a focused input from being recycled for another row.
        return item.error.conflict ? (
          <RowConflictCard
            key={item.key}
            batchId={batch.id}
            error={item.error}
            conflict={item.error.conflict}
            onOpenRow={() => review.openRow(item.error.row)}
          />
        ) : (
          <ImportErrorCard
            key={item.key}
            batchId={batch.id}
            error={item.error}
            corrections={review.corrections}
            onOpenRow={() => review.openRow(item.error.row)}
          />
        );
      case 'options':
        return <ImportOptionsSection batch={batch} review={review} />;
      case 'previewToggle':
        return (
          <CardSegment isFirst isLast={isLast}>
            <PreviewToggle
              rowCount={batch.validRowCount}
              isOpen={list.isPreviewOpen}
              onPress={list.togglePreview}
            />
          </CardSegment>
        );
      case 'preview':
        return (
          <CardSegment isFirst={false} isLast={isLast}>
            <PreviewRow
              row={item.row}
              shipment={item.shipment}
              defaultDate={batch.serviceDate}
              onPress={() => review.openRow(item.row)}
            />
          </CardSegment>
        );
    }
  }

  return (
    <VirtualList
      items={list.items}
      getKey={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      onRefresh={review.query.refetch}
      onEndReached={list.loadMoreRows}
      header={
        <>
          <ImportCountsCard batch={batch} />
          <GeneratedCodesBanner batch={batch} />
          <ResentRowsBanner batch={batch} />
          <CodePrefixOffer batch={batch} />
          {list.needsMapping && (
            <Banner
              tone="warning"
              icon="table-question"
              title={t('importValidation.needsMapping')}>
              <Button
                variant="outline"
                label={t('importValidation.chooseColumns')}
                onPress={review.openColumns}
              />
            </Banner>
          )}
          {list.hasErrorItems && (
            <Section
              title={t('importValidation.fixRows')}
              detail={
                describeErrorLimit(t, batch) ??
                t('importValidation.nothingSaved')
              }
            />
          )}
        </>
      }
      footer={
        list.isPreviewOpen && (
          <QueryView query={list.previewQuery}>{() => null}</QueryView>
        )
      }
    />
  );
}
