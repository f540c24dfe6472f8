import type {ReactElement, ReactNode} from 'react';
import {FieldError} from '@/shared/ui/Field';
import {Section} from '@/shared/ui/Section';

interface InputSectionProps {
  title: string;
  detail?: string;
  onDetailPress?: () => void;
  error: string | undefined;
  children: ReactNode;
}

export function InputSection({
  error,
  children,
  ...sectionProps
}: InputSectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      {error ? <FieldError message={error} /> : null}
      {children}
    </Section>
  );
}
