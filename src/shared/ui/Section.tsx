import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Column, Row} from './layout';
import {Touchable} from './Touchable';

interface SectionProps {
  title: string;
  detail?: string;
  /** Makes `detail` a link. */
  onDetailPress?: () => void;
  children?: ReactNode;
}

export function Section({
  title,
  detail,
  onDetailPress,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText
          role="heading"
          size="caption"
          weight="bold"
          color="muted"
          style={styles.title}>
          {title}
        </AppText>
        {onDetailPress && (
          <Touchable hitSlop={SPACING.md} onPress={onDetailPress}>
            <AppText size="small" weight="medium" color="brand">
              {detail}
            </AppText>
          </Touchable>
        )}
        {detail && !onDetailPress ? (
          <AppText size="small" color="muted" align="right">
            {detail}
          </AppText>
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {letterSpacing: 0.5, textTransform: 'uppercase'},
});
