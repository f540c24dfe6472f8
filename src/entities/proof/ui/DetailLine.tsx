import type {ReactElement} from 'react';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '@/shared/ui/AppText';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

interface DetailLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  trailingText?: string;
}

export function DetailLine({
  icon,
  text,
  tone,
  trailingText,
}: DetailLineProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color={tone} />
      <Column fill>
        <AppText size="small" weight={tone && 'medium'} color={tone}>
          {text}
        </AppText>
      </Column>
      {trailingText ? (
        <AppText size="small" color="muted">
          {trailingText}
        </AppText>
      ) : null}
    </Row>
  );
}
