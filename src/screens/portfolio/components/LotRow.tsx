import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AmountText, estimateTextWidth} from '../../../components/AmountText';
import type {IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {type UnitKind, UNITS, type UnitType} from '../../../domain/units';
import {type ColorName, SPACING, TEXT_VARIANTS} from '../../../theme';

const UNIT_ICONS: Record<UnitKind, IconName> = {
  weight: 'necklace',
  bar: 'gold',
  coin: 'circle-multiple-outline',
};

/** Bullion, not jewelry, is weighed in these units. */
const BULLION_WEIGHTS: UnitType[] = ['oz', 'kg', 'lb'];

function getUnitIcon(unitType: UnitType): IconName {
  const kind = BULLION_WEIGHTS.includes(unitType)
    ? 'bar'
    : UNITS[unitType].kind;
  return UNIT_ICONS[kind];
}

/** Below this window width per unit of font scale, the badge is omitted. */
const MIN_WIDTH_WITH_BADGE = 350;

const BADGE_SIZE = 36;
const AMOUNT_WIDTH_RATIO = 0.34;

/** The screen's margins, the row's padding, and the gap before the figures. */
const ROW_SPACING = 4 * SPACING.lg + SPACING.md;

/** Proportional text is narrower than the tabular figures of `estimateTextWidth`. */
const PROPORTIONAL_WIDTH_RATIO = 0.9;

/** Joins `facts` on one line if they fit, so that no line ends in a separator. */
function joinFacts(facts: string[], availableEm: number): string {
  const line = facts.join(' · ');
  const lineEm = estimateTextWidth(line) * PROPORTIONAL_WIDTH_RATIO;
  return lineEm <= availableEm ? line : facts.join('\n');
}

interface LotRowProps {
  unitType: UnitType;
  isGift?: boolean;
  title: string;
  /** The date and the price. */
  facts: string[];
  /** Text on a line of its own, below `facts`. */
  remark?: string;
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
  facts,
  remark,
  amount,
  amountColor,
  detail,
  detailColor,
  ...rowProps
}: LotRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const icon = isGift ? 'gift-outline' : getUnitIcon(unitType);
  const hasBadge = width / fontScale >= MIN_WIDTH_WITH_BADGE;
  const {body, caption} = TEXT_VARIANTS;
  const figuresWidth = Math.min(
    width * AMOUNT_WIDTH_RATIO,
    fontScale *
      Math.max(
        estimateTextWidth(amount) * body.fontSize,
        estimateTextWidth(detail) * caption.fontSize,
      ),
  );
  const badgeWidth = hasBadge ? BADGE_SIZE + SPACING.md : 0;
  const textWidth = width - ROW_SPACING - badgeWidth - figuresWidth;
  const factText = joinFacts(facts, textWidth / (caption.fontSize * fontScale));

  return (
    <ListRow
      {...rowProps}
      subtitle={remark ? `${factText}\n${remark}` : factText}
      titleWeight="semibold"
      leading={hasBadge && <IconBadge name={icon} size={BADGE_SIZE} />}
      trailing={
        <View style={styles.figures}>
          <AmountText color={amountColor} maxWidthRatio={AMOUNT_WIDTH_RATIO}>
            {amount}
          </AmountText>
          <AmountText
            variant="caption"
            color={detailColor}
            maxWidthRatio={AMOUNT_WIDTH_RATIO}>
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
