import {receiverNameSchema} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/shared/ui/Chip';
import {Row} from '@/shared/ui/layout';
import {TextField} from '@/shared/ui/TextField';
import {canLeaveAtDoor, isLeftAtDoor} from '../model/draftFields';
import type {StopProof} from '../model/useStopProof';
import {InputSection} from './InputSection';

export function ReceiverSection({proof}: {proof: StopProof}): ReactElement {
  const {t} = useTranslation();
  const {visit} = proof;
  const {recipientName, trackingCode, type} = visit.firstStop.shipment;
  const {receiverName} = proof.draft;
  const hasRecipient = recipientName !== '';
  const [isOtherPerson, setIsOtherPerson] = useState(
    receiverName !== '' && receiverName !== recipientName,
  );
  const isAtDoor = isLeftAtDoor(proof.draft, visit.stops);
  const hasNameField = !isAtDoor && (isOtherPerson || !hasRecipient);
  const shipmentsText =
    visit.stops.length > 1
      ? t('counts.shipments', {count: visit.stops.length})
      : trackingCode;

  function selectRecipient(): void {
    setIsOtherPerson(false);
    proof.updateDraft({receiverName: recipientName, isLeftAtDoor: false});
  }

  function selectOtherPerson(): void {
    if (!hasNameField) {
      setIsOtherPerson(true);
      proof.updateDraft({receiverName: '', isLeftAtDoor: false});
    }
  }

  function selectDoor(): void {
    setIsOtherPerson(false);
    proof.updateDraft({receiverName: '', isLeftAtDoor: true});
  }

  return (
    <InputSection
      title={t(`stopProof.receiver.${type}`)}
      detail={type === 'pickup' ? shipmentsText : undefined}
      error={proof.getInputError('receiverName')}>
      <Row wrap>
        {hasRecipient && (
          <View style={styles.choice}>
            <Chip
              icon="account-outline"
              label={recipientName}
              isSelected={!isOtherPerson && receiverName === recipientName}
              onPress={selectRecipient}
            />
          </View>
        )}
        {(hasRecipient || isAtDoor) && (
          <View style={styles.choice}>
            <Chip
              label={t('stopProof.otherPerson')}
              isSelected={hasNameField}
              onPress={selectOtherPerson}
            />
          </View>
        )}
        {canLeaveAtDoor(proof.draft, visit.stops) && (
          <View style={styles.choice}>
            <Chip
              icon="door"
              label={t('building.leftAtDoor')}
              isSelected={isAtDoor}
              onPress={selectDoor}
            />
          </View>
        )}
      </Row>
      {hasNameField && (
        <TextField
          label={t('stopProof.personName')}
          icon="account-outline"
          value={receiverName}
          onChangeText={name =>
            proof.updateDraft({receiverName: name, isLeftAtDoor: false})
          }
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
