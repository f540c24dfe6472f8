import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {Card} from './Card';

/** A card with the spacing of form fields. */
export function FormCard({children}: {children: ReactNode}): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg, paddingVertical: SPACING.lg},
});
