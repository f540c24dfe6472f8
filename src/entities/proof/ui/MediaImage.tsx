import {useQuery} from '@tanstack/react-query';
import {getMediaId, mediaEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {createDataUri} from '@/shared/lib/createDataUri';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {MEDIA_FORMATS, type MediaKind} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {LoadingState} from '@/shared/ui/QueryView';
import {Sheet} from '@/shared/ui/Sheet';
import {Touchable} from '@/shared/ui/Touchable';

interface MediaImageProps {
  url: string;
  kind: MediaKind;
}

/** A thumbnail that opens larger. It loads through the API client, since `Image` cannot refresh a token. */
export function MediaImage({url, kind}: MediaImageProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {api} = useServices();
  const sheet = useDisclosure();
  const label = t(`mediaKind.${kind}`);
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: [url],
    queryFn: async () =>
      createDataUri(
        MEDIA_FORMATS[kind].mediaType,
        await api.request(mediaEndpoints.get, {params: {id: getMediaId(url)}}),
      ),
    // Media never changes, so not even an invalidation refetches it.
    staleTime: 'static',
  });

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
