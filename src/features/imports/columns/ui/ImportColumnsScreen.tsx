import {
  isLayoutIncomplete,
  listMissingFields,
  type ImportBatch,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useColumnCheck, type ColumnCheck} from '../model/useColumnCheck';
import {LayoutFacts} from './LayoutFacts';
import {LayoutQuestions} from './LayoutQuestions';
import {SampleShipment} from './SampleShipment';

function CheckBanner({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  return listMissingFields(batch.columnMapping).length > 0 ? (
    <Banner
      tone="warning"
      icon="table-question"
      title={t('importValidation.needsMapping')}
      message={t('columnCheck.chooseAddress')}
    />
  ) : (
    <Banner
      tone="brand"
      icon="information-outline"
      title={t(
        batch.needsColumnCheck
          ? 'columnCheck.firstFile'
          : 'columnCheck.tapToChange',
      )}
      message={t('columnCheck.explanation')}
    />
  );
}

function ConfirmButton({
  batch,
  check,
}: {
  batch: ImportBatch;
  check: ColumnCheck;
}): ReactElement {
  const {t} = useTranslation();
  const openQuestionCount = batch.questions.filter(
    ({name}) => !batch[name],
  ).length;
  return (
    <>
      {openQuestionCount > 0 && (
        <AppText size="small" color="warning" align="center">
          {t('columnCheck.openQuestions', {count: openQuestionCount})}
        </AppText>
      )}
      <Button
        icon="check"
        label={t('columnCheck.confirm')}
        disabled={isLayoutIncomplete(batch)}
        isBusy={check.isUpdating || check.isConfirming}
        onPress={() => check.confirmMapping(batch.columnMapping)}
      />
    </>
  );
}

export function ImportColumnsScreen({
  route,
}: ScreenProps<'ImportColumns'>): ReactElement {
  const {t} = useTranslation();
  const check = useColumnCheck(route.params.batchId);
  const {query} = check;

  return (
    <Screen
      title={t('columnCheck.title')}
      subtitle={joinDetails(query.data?.clientName, query.data?.fileName)}
      footer={query.data && <ConfirmButton batch={query.data} check={check} />}>
      <QueryView query={query}>
        {batch => (
          <ScrollBody>
            <CheckBanner batch={batch} />
            <SampleShipment batch={batch} check={check} />
            <LayoutQuestions batch={batch} check={check} />
            <LayoutFacts batch={batch} check={check} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
