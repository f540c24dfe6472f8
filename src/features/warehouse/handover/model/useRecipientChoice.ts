import {
  assertHandoverIsAllowed,
  type HandoverSelection,
  type RecipientType,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '@/shared/i18n/translateError';
import {useToast} from '@/shared/services/storeHooks';

interface RecipientChoice {
  recipientType: RecipientType | null;
  chooseRecipient: (recipientType: RecipientType) => void;
  clearRecipient: () => void;
}

/** Applies the server's rules at the choice, so that nobody signs for a handover that would be refused. */
export function useRecipientChoice(
  selections: HandoverSelection[],
): RecipientChoice {
  const {t} = useTranslation();
  const showToast = useToast();
  const [recipientType, setRecipientType] = useState<RecipientType | null>(
    null,
  );

  function chooseRecipient(chosenType: RecipientType): void {
    try {
      assertHandoverIsAllowed(chosenType, selections);
      setRecipientType(chosenType);
    } catch (error) {
      showToast(translateError(t, error), 'danger');
    }
  }

  return {
    recipientType,
    chooseRecipient,
    clearRecipient: () => setRecipientType(null),
  };
}
