import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {Column, Row} from '@/shared/ui/layout';

/** The button is beside the row and not in it, so that a screen reader reaches both. */
export function RowWithCall({
  phone,
  children,
}: {
  phone: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.row}>
      <Column fill>{children}</Column>
      <CallIconButton phone={phone} />
    </Row>
  );
}

const styles = StyleSheet.create({row: {gap: 0}});
