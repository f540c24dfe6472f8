import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, type ImageStyle} from 'react-native';
import {createDataUri} from '@/shared/lib/createDataUri';
import {MEDIA_FORMATS, type MediaKind} from '@/shared/offline/queuedProof';

interface DraftImageProps {
  kind: MediaKind;
  bytes: Uint8Array;
  style: ImageStyle;
}

export function DraftImage({
  kind,
  bytes,
  style,
}: DraftImageProps): ReactElement {
  const {t} = useTranslation();
  const source = useMemo(
    () => ({uri: createDataUri(MEDIA_FORMATS[kind].mediaType, bytes)}),
    [kind, bytes],
  );
  return (
    <Image source={source} aria-label={t(`mediaKind.${kind}`)} style={style} />
  );
}
