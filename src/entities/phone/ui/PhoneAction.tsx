import {listPhoneNumbers, type PhoneNumber} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {useUrlOpener} from '@/shared/services/useUrlOpener';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';

interface PhoneActionProps {
  /** The free text of a phone field. */
  phone: string;
  label: string;
  buildUrl: (number: PhoneNumber) => string;
  children: (buttonProps: {label: string; onPress: () => void}) => ReactElement;
}

/** Renders its button only when `phone` has a number, and asks which one when it has several. */
export function PhoneAction({
  phone,
  label,
  buildUrl,
  children,
}: PhoneActionProps): ReactElement | null {
  const company = useCompany();
  const openUrl = useUrlOpener();
  const sheet = useDisclosure();
  const numbers = listPhoneNumbers(phone, company.country);
  const [firstNumber] = numbers;

  function selectNumber(number: PhoneNumber): void {
    sheet.close();
    openUrl(buildUrl(number));
  }

  if (!firstNumber) {
    return null;
  }
  if (numbers.length === 1) {
    return children({label, onPress: () => selectNumber(firstNumber)});
  }
  return (
    <>
      {children({label, onPress: sheet.open})}
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <RowCard>
          {numbers.map(number => (
            <ListRow
              key={number.getURI()}
              title={number.formatInternational()}
              onPress={() => selectNumber(number)}
            />
          ))}
        </RowCard>
      </Sheet>
    </>
  );
}
