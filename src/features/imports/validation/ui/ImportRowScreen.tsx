import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormScreen} from '@/shared/ui/FormScreen';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {useRowEditor} from '../model/useRowEditor';
import {RowFields} from './RowFields';

export function ImportRowScreen({
  route,
}: ScreenProps<'ImportRow'>): ReactElement {
  const {t} = useTranslation();
  const {batchId, row} = route.params;
  const editor = useRowEditor(batchId, row);

  return (
    <FormScreen
      title={t('importRow.title', {row})}
      headerRight={
        <IconButton
          variant="header"
          icon="playlist-remove"
          label={t('rowDrop.drop', {row})}
          isBusy={editor.isDropping}
          onPress={editor.dropRow}
        />
      }
      form={editor}
      submitButton={{
        label: t('importRow.apply'),
        disabled: !editor.query.data,
      }}>
      {editor.isMisaligned && (
        <Banner
          tone="warning"
          icon="table-alert"
          title={t('importRow.misalignedTitle')}
          message={t('importRow.misalignedMessage')}>
          <AppText size="small" selectable>
            {editor.query.data?.misalignedText}
          </AppText>
        </Banner>
      )}
      {editor.query.data?.shipment?.updatedShipmentId !== undefined && (
        <Banner
          tone="warning"
          icon="update"
          title={t('rowConflict.updatesShipment')}>
          <Button
            variant="outline"
            label={t('rowConflict.chooseAgain')}
            onPress={editor.withdrawResolution}
          />
        </Banner>
      )}
      <QueryView query={editor.query}>
        {() => <RowFields editor={editor} />}
      </QueryView>
    </FormScreen>
  );
}
