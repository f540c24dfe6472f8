import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import type {StopSelection} from '../model/useStopSelection';

interface SelectionButtonsProps {
  selection: StopSelection;
  onContinue: () => void;
}

export function SelectionButtons({
  selection: {stops, stopChoosing},
  onContinue,
}: SelectionButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={stopChoosing}
      />
      <Button
        icon="swap-horizontal"
        label={t('transfer.continue', {count: stops.length})}
        disabled={stops.length === 0}
        onPress={onContinue}
      />
    </>
  );
}
