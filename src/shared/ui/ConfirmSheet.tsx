import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from './Button';
import {Column} from './layout';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  /** Its `onPress` does not close the sheet, so that the button can show progress. */
  confirmButton: ButtonProps;
  cancelLabel?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmButton,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column gap="sm">
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
        />
        <Button {...confirmButton} />
      </Column>
    </Sheet>
  );
}
