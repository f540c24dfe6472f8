import type {ReactElement, ReactNode} from 'react';
import {MonthCalendar} from './MonthCalendar';
import {Sheet, type SheetProps} from './Sheet';

interface DateSheetProps extends SheetProps {
  value: string;
  onChange: (date: string) => void;
  /** Further choices, below the calendar. */
  children?: ReactNode;
}

/** Closes when the user picks a date. */
export function DateSheet({
  value,
  onChange,
  children,
  ...sheetProps
}: DateSheetProps): ReactElement {
  function selectDate(date: string): void {
    sheetProps.onClose();
    onChange(date);
  }

  return (
    <Sheet {...sheetProps}>
      <MonthCalendar firstDate={value} lastDate={value} onSelect={selectDate} />
      {children}
    </Sheet>
  );
}
