import {getAmountDue, type NewHandover, type Shipment} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EMPTY_PAYMENT_INPUT,
  parsePaymentInput,
  type PaymentInput,
} from '@/shared/lib/paymentInput';

export interface CounterPayments {
  shipments: Shipment[];
  getInput: (shipment: Shipment) => PaymentInput;
  setInput: (shipment: Shipment, input: PaymentInput) => void;
  isDirty: boolean;
  needsNote: boolean;
  note: string;
  setNote: (note: string) => void;
  /** What is missing. Undefined until the first call of `validatePayments`. */
  error: string | undefined;
  validatePayments: () => boolean;
  fields: Pick<NewHandover, 'payments' | 'paymentNote'>;
}

/** Holds the payment of each of `shipments`, which a customer takes at the counter. */
export function useCounterPayments(shipments: Shipment[]): CounterPayments {
  const {t} = useTranslation();
  const [inputsById, setInputsById] = useState<Record<string, PaymentInput>>(
    {},
  );
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function getInput({id}: Shipment): PaymentInput {
    return inputsById[id] ?? EMPTY_PAYMENT_INPUT;
  }

  const results = shipments.map(shipment => ({
    shipmentId: shipment.id,
    ...parsePaymentInput(getInput(shipment), getAmountDue(shipment)),
  }));
  const needsNote = results.some(result => result.needsNote);

  function findError(): string | undefined {
    if (results.some(result => result.missingPart)) {
      return t('stopProof.input.payment.missing');
    }
    return needsNote && note.trim() === ''
      ? t('stopProof.input.paymentNote.missing')
      : undefined;
  }

  return {
    shipments,
    getInput,
    setInput: ({id}, input) =>
      setInputsById(inputs => ({...inputs, [id]: input})),
    isDirty: Object.keys(inputsById).length > 0,
    needsNote,
    note,
    setNote,
    error: isSubmitted ? findError() : undefined,
    validatePayments() {
      setIsSubmitted(true);
      return findError() === undefined;
    },
    fields: {
      payments: results.flatMap(({shipmentId, payment}) =>
        payment ? {shipmentId, ...payment} : [],
      ),
      paymentNote: needsNote ? note : undefined,
    },
  };
}
