import type {ReactElement} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import type {FieldProps} from '@/shared/ui/Field';
import {MonthCalendar} from '@/shared/ui/MonthCalendar';
import {PickerField} from '@/shared/ui/PickerField';
import {Sheet} from '@/shared/ui/Sheet';
import {useSettlementFormatters} from '../model/useSettlementFormatters';

interface RateDateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
  /** Names the choice of no date. Without it, the date is required. */
  noDateLabel?: string;
}

export function RateDateField({
  value,
  onChange,
  noDateLabel,
  ...fieldProps
}: RateDateFieldProps): ReactElement {
  const {today} = useCompany();
  const {formatDate} = useSettlementFormatters();
  const sheet = useDisclosure();

  function selectDate(date: string | null): void {
    sheet.close();
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : noDateLabel}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}>
        <MonthCalendar
          firstDate={value ?? today}
          lastDate={value ?? today}
          onSelect={selectDate}
        />
        {noDateLabel ? (
          <Button
            variant="outline"
            label={noDateLabel}
            onPress={() => selectDate(null)}
          />
        ) : null}
      </Sheet>
    </>
  );
}
