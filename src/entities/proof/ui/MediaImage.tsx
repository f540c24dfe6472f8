import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {MediaKind} from '@/shared/offline/queuedProof';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {LoadingState} from '@/shared/ui/QueryView';
import {Sheet} from '@/shared/ui/Sheet';
import {Touchable} from '@/shared/ui/Touchable';
import {useMediaUri} from '../model/useMediaUri';

interface MediaImageProps {
  url: string;
  kind: MediaKind;
}

/** A thumbnail that opens larger. */
export function MediaImage({url, kind}: MediaImageProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheet = useDisclosure();
  const label = t(`mediaKind.${kind}`);
  const {data: uri, isError, refetch} = useMediaUri(url, kind);

  if (!uri) {
    return (
      <View style={styles.thumbnail}>
        {isError ? (
          <Button
            variant="text"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        ) : (
          <LoadingState />
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={sheet.open}
        style={styles.thumbnail}>
        <Image
          source={{uri}}
          resizeMode={kind === 'photo' ? 'cover' : 'contain'}
          style={styles.image}
        />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <Image
          source={{uri}}
          aria-label={label}
          resizeMode="contain"
          style={styles.enlarged}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  thumbnail: {
    flex: 1,
    height: 132,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
  image: {flex: 1, backgroundColor: palette.paper},
  enlarged: {height: 420},
}));
