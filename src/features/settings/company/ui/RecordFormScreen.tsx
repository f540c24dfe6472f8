import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordKind} from '@/entities/company/model/recordIcons';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import type {RecordDeletion} from '../model/useRecordForm';
import {
  SettingsFormScreen,
  type SettingsFormScreenProps,
} from './SettingsFormScreen';

interface RecordFormScreenProps extends Pick<
  SettingsFormScreenProps,
  'readOnlyContent' | 'children'
> {
  kind: RecordKind;
  /** Undefined for a new record. */
  recordName: string | undefined;
  form: SettingsFormScreenProps['form'] & RecordDeletion;
  deletionWarning?: ReactNode;
  /** Loads what `deletionWarning` shows. The question opens with `onLoaded`. */
  loadDeletionWarning?: (onLoaded: () => void) => void;
}

/** The form of one settings record, with Delete in its header. */
export function RecordFormScreen({
  kind,
  recordName,
  form,
  deletionWarning,
  loadDeletionWarning = onLoaded => onLoaded(),
  readOnlyContent,
  children,
}: RecordFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <SettingsFormScreen
      title={recordName ?? t(`records.${kind}.newTitle`)}
      subtitle={recordName && t(`records.${kind}.listTitle`)}
      form={form}
      readOnlyContent={readOnlyContent}
      headerRight={
        form.deleteRecord && (
          <IconButton
            variant="header"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => loadDeletionWarning(sheet.open)}
          />
        )
      }>
      {children}
      {form.deleteRecord && (
        <ConfirmSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('records.deleteTitle', {name: recordName})}
          message={t('records.deleteMessage')}
          confirmButton={{
            variant: 'danger',
            label: t('common.delete'),
            isBusy: form.isSaving,
            onPress: form.deleteRecord,
          }}>
          {deletionWarning}
        </ConfirmSheet>
      )}
    </SettingsFormScreen>
  );
}
