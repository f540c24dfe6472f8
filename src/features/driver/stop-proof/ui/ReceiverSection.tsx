import {receiverNameSchema} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Chip} from '@/shared/ui/Chip';
import {Row} from '@/shared/ui/layout';
import {TextField} from '@/shared/ui/TextField';
import {InputSection, type ProofPartProps} from './InputSection';

export function ReceiverSection({visit, proof}: ProofPartProps): ReactElement {
  const {t} = useTranslation();
  const {recipientName, trackingCode, type} = visit.firstStop.shipment;
  const {receiverName} = proof.draft;
  const hasRecipient = recipientName !== '';
  const [isOtherPerson, setIsOtherPerson] = useState(
    receiverName !== '' && receiverName !== recipientName,
  );

  function selectRecipient(): void {
    setIsOtherPerson(false);
    proof.updateDraft({receiverName: recipientName});
  }

  function selectOtherPerson(): void {
    if (!isOtherPerson) {
      setIsOtherPerson(true);
      proof.updateDraft({receiverName: ''});
    }
  }

  return (
    <InputSection
      title={t(`stopProof.receiver.${type}`)}
      detail={joinDetails(
        visit.stops.length > 1
          ? t('counts.shipments', {count: visit.stops.length})
          : trackingCode,
        type === 'delivery' && t('counts.boxes', {count: visit.boxCount}),
      )}
      error={proof.getInputError('receiverName')}>
      {hasRecipient && (
        <Row wrap>
          <View style={styles.choice}>
            <Chip
              icon="account-outline"
              label={recipientName}
              isSelected={!isOtherPerson && receiverName === recipientName}
              onPress={selectRecipient}
            />
          </View>
          <View style={styles.choice}>
            <Chip
              label={t('stopProof.otherPerson')}
              isSelected={isOtherPerson}
              onPress={selectOtherPerson}
            />
          </View>
        </Row>
      )}
      {(isOtherPerson || !hasRecipient) && (
        <TextField
          label={t('stopProof.personName')}
          icon="account-outline"
          value={receiverName}
          onChangeText={name => proof.updateDraft({receiverName: name})}
          maxLength={receiverNameSchema.maxLength ?? undefined}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={hasRecipient && receiverName === ''}
        />
      )}
    </InputSection>
  );
}

const styles = StyleSheet.create({choice: {flexGrow: 1, maxWidth: '100%'}});
