import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, type FontWeight, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleWeight?: FontWeight;
  titleColor?: ColorName;
  hasChevron?: boolean;
  /** Replaces the default label: title, subtitle and value. */
  label?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  titleWeight = 'regular',
  titleColor,
  hasChevron = false,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText weight={titleWeight} color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="label" color="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
  chevron: {marginHorizontal: -SPACING.xs},
});
