import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignaturePadHandle} from '@/shared/device/capture';
import {useDevice} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';

interface SignatureCardProps {
  /** Null or empty until there are both a signature and a name. */
  signerName: string | null;
  /** Shown in place of the pad. */
  image?: ReactNode;
  /** Called with null when the user clears the signature. */
  onChange: (pngBytes: Uint8Array | null) => void;
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignatureCard({
  signerName,
  image,
  onChange,
  onDrawingChange,
}: SignatureCardProps): ReactElement {
  const {t} = useTranslation();
  const {ink, paper} = usePalette();
  const {SignaturePad} = useDevice();
  const padRef = useRef<SignaturePadHandle>(null);

  function clearSignature(): void {
    padRef.current?.clearSignature();
    onChange(null);
  }

  return (
    <RowCard>
      <View style={styles.pad}>
        {image ?? (
          <SignaturePad
            ref={padRef}
            accessibilityLabel={t('stopProof.signHere')}
            inkColor={ink}
            paperColor={paper}
            onDrawingChange={onDrawingChange}
            onChange={onChange}
          />
        )}
      </View>
      <Row justify="space-between" style={styles.footer}>
        <AppText size="small" color="muted">
          {signerName
            ? t('stopProof.signedBy', {name: signerName})
            : t('stopProof.signHere')}
        </AppText>
        <Button
          variant="text"
          icon="eraser"
          label={t('common.clear')}
          onPress={clearSignature}
        />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  pad: {height: 164},
  footer: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
});
