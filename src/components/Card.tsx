import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {
  type StyleProp,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import {defineStyles, RADIUS, SPACING} from '../theme';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

interface DividerProps {
  /** Leaves a card's padding free on both sides. */
  isInset?: boolean;
}

export function Divider({isInset = false}: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

interface CardListProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows with dividers between them. */
export function CardList({children, style}: CardListProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where rows have no common parent. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: {padding: SPACING.lg},
  clipped: {overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.border},
  inset: {marginHorizontal: SPACING.lg},
  segment: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
