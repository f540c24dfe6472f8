import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Column, Row} from './layout';

interface SectionProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Section({title, detail, children}: SectionProps): ReactElement {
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
        {detail ? (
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
