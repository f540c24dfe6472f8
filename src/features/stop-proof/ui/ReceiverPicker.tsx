import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/shared/ui/Chip';
import {Row} from '@/shared/ui/layout';
import {TextField} from '@/shared/ui/TextField';

interface ReceiverPickerProps {
  recipientName: string;
  value: string;
  onChange: (receiverName: string) => void;
}

export function ReceiverPicker({
  recipientName,
  value,
  onChange,
}: ReceiverPickerProps): ReactElement {
  const {t} = useTranslation();
  const hasRecipient = recipientName !== '';
  const [isOtherPerson, setIsOtherPerson] = useState(!hasRecipient);

  function selectReceiver(receiverName: string): void {
    setIsOtherPerson(receiverName === '');
    onChange(receiverName);
  }

  return (
    <>
      {hasRecipient && (
        <Row wrap>
          <Chip
            icon="account-outline"
            label={recipientName}
            isSelected={!isOtherPerson && value === recipientName}
            onPress={() => selectReceiver(recipientName)}
          />
          <Chip
            icon="account-edit-outline"
            label={t('stopProof.otherPerson')}
            isSelected={isOtherPerson}
            onPress={() => selectReceiver('')}
          />
        </Row>
      )}
      {isOtherPerson && (
        <TextField
          label={t('stopProof.receiverName')}
          icon="account-outline"
          value={value}
          onChangeText={onChange}
          maxLength={200}
          autoCapitalize="words"
          autoFocus={hasRecipient}
        />
      )}
    </>
  );
}
