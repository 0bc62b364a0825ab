import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AmountText} from '../../../components/AmountText';
import type {IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {type UnitKind, UNITS, type UnitType} from '../../../domain/units';
import type {ColorName} from '../../../theme';

const UNIT_ICONS: Record<UnitKind, IconName> = {
  weight: 'necklace',
  bar: 'gold',
  coin: 'circle-multiple-outline',
};

/** Below this window width per unit of font scale, the texts need the badge's room. */
const MIN_WIDTH_WITH_BADGE = 350;

interface LotRowProps {
  unitType: UnitType;
  isGift?: boolean;
  title: string;
  subtitle: string;
  amount: string;
  amountColor?: ColorName;
  /** The smaller figure below `amount`. */
  detail: string;
  detailColor: ColorName;
  label: string;
  onPress: () => void;
}

/** The row of a holding or a sale: a badge, its facts and two figures. */
export function LotRow({
  unitType,
  isGift = false,
  amount,
  amountColor,
  detail,
  detailColor,
  ...rowProps
}: LotRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const icon = isGift ? 'gift-outline' : UNIT_ICONS[UNITS[unitType].kind];

  return (
    <ListRow
      {...rowProps}
      titleWeight="semibold"
      leading={
        width / fontScale >= MIN_WIDTH_WITH_BADGE && (
          <IconBadge name={icon} size={36} />
        )
      }
      trailing={
        <View style={styles.figures}>
          <AmountText color={amountColor} maxWidthRatio={0.34}>
            {amount}
          </AmountText>
          <AmountText
            variant="caption"
            color={detailColor}
            maxWidthRatio={0.36}>
            {detail}
          </AmountText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-end'},
});
