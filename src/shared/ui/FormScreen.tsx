import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormSubmission} from '../api/useApiForm';
import {Button, type ButtonProps} from './Button';
import {DiscardGuard} from './DiscardGuard';
import {FieldError} from './Field';
import {Screen} from './Screen';
import type {ScreenHeaderProps} from './ScreenHeader';
import {ScrollBody} from './ScrollBody';

export interface FormScreenProps extends ScreenHeaderProps {
  form: FormSubmission;
  /** Overrides the props of the Save button. */
  submitButton?: Partial<ButtonProps>;
  /** A consequence of saving, shown above the Save button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A screen of scrolling form fields above a Save button. */
export function FormScreen({
  form: {isDirty, isSaving, hasErrors, submitForm},
  submitButton,
  notice,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const {t} = useTranslation();
  const [submitCount, setSubmitCount] = useState(0);

  function handleSubmit(): void {
    setSubmitCount(submitCount + 1);
    submitForm();
  }

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          {notice}
          {hasErrors && <FieldError message={t('common.checkFields')} />}
          <Button
            icon="check"
            label={t('common.save')}
            isBusy={isSaving}
            onPress={handleSubmit}
            {...submitButton}
          />
        </>
      }>
      <ScrollBody submitCount={submitCount}>{children}</ScrollBody>
      <DiscardGuard isDirty={isDirty} isSaving={isSaving} />
    </Screen>
  );
}
