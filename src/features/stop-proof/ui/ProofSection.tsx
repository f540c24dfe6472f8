import type {ReactElement, ReactNode} from 'react';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {FieldError} from '@/shared/ui/Field';
import {Section} from '@/shared/ui/Section';
import type {StopProof} from '../model/useStopProof';

export interface ProofPartProps {
  visit: Visit;
  proof: StopProof;
}

interface ProofSectionProps {
  title: string;
  detail?: string;
  error: string | undefined;
  children: ReactNode;
}

export function ProofSection({
  error,
  children,
  ...sectionProps
}: ProofSectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      {error ? <FieldError message={error} /> : null}
      {children}
    </Section>
  );
}
