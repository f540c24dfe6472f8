import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useDevice} from '@/shared/services/AppServices';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/IconButton';
import {createRepeatFilter} from '../model/createRepeatFilter';

/** In a lower window, the full camera would push a scan's result below the footer. */
const MIN_TALL_WINDOW_HEIGHT = 760;

interface ScanCameraProps {
  onScan: (code: string) => void;
  onError: () => void;
}

export function ScanCamera({onScan, onError}: ScanCameraProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {BarcodeCamera} = useDevice();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewCode] = useState(createRepeatFilter);
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.camera, isCompact && styles.compact]}>
      <BarcodeCamera
        isTorchOn={isTorchOn}
        onCode={code => isNewCode(code) && onScan(code)}
        onError={onError}
      />
      <View style={styles.viewfinder} />
      <AppText
        size="small"
        weight="medium"
        color="onHeader"
        style={styles.hint}>
        {t('scan.aim')}
      </AppText>
      <View style={styles.torch}>
        <IconButton
          variant={isTorchOn ? 'solid' : 'outline'}
          icon="flashlight"
          label={t('scan.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  camera: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.backdrop,
  },
  compact: {height: 124, gap: SPACING.xs, padding: SPACING.sm},
  viewfinder: {
    flex: 1,
    width: '62%',
    borderWidth: 3,
    borderColor: palette.onHeader,
    borderRadius: RADIUS.control,
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.backdrop,
  },
  torch: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
}));
