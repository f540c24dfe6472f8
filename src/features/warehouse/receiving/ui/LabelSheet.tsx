import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {usePreference} from '@/shared/services/storeHooks';
import {LABEL_MODES, type Preferences} from '@/shared/store/preferenceStore';
import {Button} from '@/shared/ui/Button';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Sheet} from '@/shared/ui/Sheet';
import type {ReceivingPrinter} from '../model/useReceivingPrinter';

interface LabelSheetProps {
  sheet: Disclosure;
  printer: ReceivingPrinter;
}

export function LabelSheet({
  sheet,
  printer: {batch, lastBatchBoxes, printLabels},
}: LabelSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [networkPrinter] = usePreference('networkPrinter');
  const [labelMode, setLabelMode] = usePreference('labelMode');

  function runAction(action: () => void): void {
    sheet.close();
    action();
  }

  function openPrinterSetup(): void {
    navigation.navigate('NetworkPrinter');
  }

  function selectMode(mode: Preferences['labelMode']): void {
    if (mode === 'network' && !networkPrinter) {
      openPrinterSetup();
    } else {
      setLabelMode(mode);
    }
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('labels.title')}
      message={t('labels.modeMessage')}>
      <OptionList
        options={LABEL_MODES.map(mode => ({
          value: mode,
          label: t(`labels.modes.${mode}`),
          description: t(`labels.modeDescriptions.${mode}`),
        }))}
        value={labelMode}
        onChange={mode => runAction(() => selectMode(mode))}
      />
      {labelMode === 'network' && (
        <Button
          variant="outline"
          icon="cog-outline"
          label={t('networkPrinter.configure')}
          onPress={() => runAction(openPrinterSetup)}
        />
      )}
      {lastBatchBoxes.length > 0 && (
        <Button
          variant="outline"
          icon="printer-outline"
          label={t('labels.reprintBatch')}
          onPress={() => runAction(() => printLabels(lastBatchBoxes))}
        />
      )}
      {batch.boxes.length > 0 && (
        <Button
          variant="text"
          label={t('labels.discardBatch', {count: batch.boxes.length})}
          onPress={() => runAction(batch.clearBoxes)}
        />
      )}
    </Sheet>
  );
}
