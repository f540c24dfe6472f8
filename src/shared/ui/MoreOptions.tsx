import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {FormCard} from './FormCard';
import {Section} from './Section';

interface MoreOptionsProps {
  /** Defaults to "More options". */
  title?: string;
  /** True when one of the fields already has a value. */
  isInitiallyOpen: boolean;
  children: ReactNode;
}

/** Keeps a form's rare fields behind a button. They then stay open, so that no error is hidden. */
export function MoreOptions({
  title,
  isInitiallyOpen,
  children,
}: MoreOptionsProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const label = title ?? t('moreOptions.title');

  return isOpen ? (
    <Section title={label}>
      <FormCard>{children}</FormCard>
    </Section>
  ) : (
    <Button
      variant="outline"
      icon="chevron-down"
      label={label}
      onPress={() => setIsOpen(true)}
    />
  );
}
