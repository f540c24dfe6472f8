import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@/shared/theme/palettes';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Divider} from './layout';
import {Touchable} from './Touchable';

interface Figure {
  value: string;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

function FigureCell({value, label, color, onPress}: Figure): ReactElement {
  const content = (
    <>
      <AppText size="title" weight="bold" align="center" color={color}>
        {value}
      </AppText>
      <AppText size="caption" color="muted" align="center">
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

/** A few key figures side by side. */
export function FigureCard({figures}: {figures: Figure[]}): ReactElement {
  return (
    <Card flush style={styles.card}>
      {figures.map((figure, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider vertical />}
          <FigureCell {...figure} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  cell: {flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm},
});
