import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
import {getEvidenceRules} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';
import {DraftImage} from './DraftImage';
import {InputSection} from './InputSection';

export function PhotoSection({proof}: {proof: StopProof}): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {photo, photoTakenAt} = proof.draft;
  const isRequired = getEvidenceRules(
    proof.draft,
    proof.visit.stops,
  ).requirePhoto;
  const cameraButton = (
    <Button
      variant="outline"
      icon={photo ? 'camera-retake-outline' : 'camera-outline'}
      label={t(photo ? 'stopProof.retakePhoto' : 'stopProof.takePhoto')}
      isBusy={proof.camera.isCapturing}
      onPress={proof.camera.takePhoto}
    />
  );

  return (
    <InputSection
      title={t('mediaKind.photo')}
      detail={t(isRequired ? 'stopProof.required' : 'common.optional')}
      error={proof.getInputError('photoUrl')}>
      {proof.camera.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('stopProof.cameraDenied')}>
          <OpenSettingsButton />
        </Banner>
      )}
      {photo && photoTakenAt ? (
        <Card>
          <Row gap="md" align="stretch">
            <DraftImage kind="photo" bytes={photo} style={styles.photo} />
            <Column fill gap="sm" justify="space-between">
              <Column gap="xs">
                <Row gap="xs">
                  <Icon name="check-circle" size={20} color="success" />
                  <AppText weight="medium" color="success">
                    {t('stopProof.photoReady')}
                  </AppText>
                </Row>
                <AppText size="small" color="muted">
                  {formatTime(photoTakenAt)}
                </AppText>
              </Column>
              {cameraButton}
            </Column>
          </Row>
        </Card>
      ) : (
        cameraButton
      )}
    </InputSection>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, height: 128, borderRadius: RADIUS.control},
});
