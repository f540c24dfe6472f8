import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {Divider} from './layout';

interface CardProps extends ViewProps {
  /** Removes the padding, for content that reaches the edges. */
  flush?: boolean;
}

export function Card({flush, style, ...viewProps}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, !flush && styles.padded, style]}
    />
  );
}

/** A card of a few rows with dividers between them. For many rows, use `CardList` or `PagedList`. */
export function RowCard({children}: {children: ReactNode}): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `RowCard`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        !isFirst && styles.joinedAbove,
        !isLast && styles.joinedBelow,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  padded: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
}));
