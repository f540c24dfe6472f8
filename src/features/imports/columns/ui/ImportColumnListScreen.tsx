import type {ColumnField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getColumnName} from '@/entities/import/model/getColumnName';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import {useColumnMapping} from '../model/useColumnMapping';
import {ColumnRow} from './ColumnRow';

function MappingBanner({
  missingFields,
  clientName,
}: {
  missingFields: ColumnField[];
  clientName: string;
}): ReactElement {
  const {t} = useTranslation();
  const message = t('importColumns.remembered', {clientName});
  const fields = missingFields
    .map(field => t(`importField.${field}`))
    .join(', ');
  return fields ? (
    <Banner
      tone="warning"
      icon="table-question"
      title={t('importColumns.missing', {fields})}
      message={message}
    />
  ) : (
    <Banner
      tone="brand"
      icon="table-check"
      title={t('importColumns.tapToChange')}
      message={message}
    />
  );
}

export function ImportColumnListScreen({
  route,
}: ScreenProps<'ImportColumnList'>): ReactElement {
  const {t} = useTranslation();
  const editor = useColumnMapping(route.params.batchId);
  const {query, missingFields} = editor;

  return (
    <Screen
      title={t('importColumns.title')}
      subtitle={joinDetails(query.data?.clientName, query.data?.fileName)}
      footer={
        <Button
          icon="check"
          label={t('importColumns.apply')}
          disabled={missingFields.length > 0}
          isBusy={editor.isApplying}
          onPress={editor.applyMapping}
        />
      }>
      <QueryView query={query}>
        {({columns, clientName, omittedLines}) => (
          <CardList
            items={columns.map((column, index) => ({...column, index}))}
            getKey={({index}) => String(index)}
            renderItem={({sample, index}) => (
              <ColumnRow
                header={getColumnName(t, columns, index)}
                sample={sample}
                field={editor.columnMapping[index] ?? null}
                onChange={field => editor.assignField(index, field)}
              />
            )}
            header={
              <MappingBanner
                missingFields={missingFields}
                clientName={clientName}
              />
            }
            footer={
              omittedLines.length > 0 && (
                <Section title={t('importColumns.omittedLines')}>
                  <Card>
                    <AppText size="small" color="muted">
                      {omittedLines.join('\n')}
                    </AppText>
                  </Card>
                </Section>
              )
            }
          />
        )}
      </QueryView>
      <DiscardGuard isDirty={editor.isDirty} isSaving={editor.isApplying} />
    </Screen>
  );
}
