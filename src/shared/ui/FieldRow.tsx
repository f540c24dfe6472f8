import {Children, type ReactElement, type ReactNode} from 'react';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import {Column, Row} from './layout';

/** Puts fields side by side, or one below the other when the system's text is enlarged. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return isTextEnlarged() ? (
    <Column gap="md">{children}</Column>
  ) : (
    <Row align="flex-start">
      {Children.map(children, child => (
        <Column fill>{child}</Column>
      ))}
    </Row>
  );
}
