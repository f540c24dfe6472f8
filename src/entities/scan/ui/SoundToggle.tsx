import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference} from '@/shared/services/storeHooks';
import {IconButton} from '@/shared/ui/IconButton';

export function SoundToggle(): ReactElement {
  const {t} = useTranslation();
  const [isSoundOn, setIsSoundOn] = usePreference('isSoundOn');
  return (
    <IconButton
      variant="header"
      icon={isSoundOn ? 'volume-high' : 'volume-off'}
      label={t(isSoundOn ? 'scan.muteSound' : 'scan.unmuteSound')}
      onPress={() => setIsSoundOn(!isSoundOn)}
    />
  );
}
