import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeRequirements} from '../model/describeRequirements';
import {RECORD_ICONS} from '../model/recordIcons';
import {useInstructions} from '../model/settingsLists';
import {RecordField, type RecordFieldProps} from './RecordField';

interface InstructionFieldProps extends Omit<RecordFieldProps, 'onClear'> {
  onChange: (instructionId: string | null) => void;
}

export function InstructionField(props: InstructionFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useInstructions();
  return (
    <RecordField
      label={t('records.instruction.label')}
      icon={RECORD_ICONS.instruction}
      query={query}
      describeRecord={instruction => ({
        label: instruction.label,
        description: describeRequirements(t, instruction),
      })}
      onClear={() => props.onChange(null)}
      {...props}
    />
  );
}
