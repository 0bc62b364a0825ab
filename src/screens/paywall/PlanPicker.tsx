import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Skeleton} from '../../components/Skeleton';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/FormatterContext';
import {
  getYearlySaving,
  type Plan,
  PLAN_IDS,
  type PlanId,
} from '../../domain/entitlement';
import {defineStyles, RADIUS, SPACING} from '../../theme';
import {getPlanTexts} from './planTexts';

const ROW_HEIGHT = 64;

export function PlanPickerSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {PLAN_IDS.map(id => (
        <Skeleton key={id} height={ROW_HEIGHT} style={styles.skeleton} />
      ))}
    </View>
  );
}

interface PlanPickerProps {
  plans: readonly Plan[];
  selectedId: PlanId;
  isDisabled: boolean;
  onSelect: (id: PlanId) => void;
}

export function PlanPicker({
  plans,
  selectedId,
  isDisabled,
  onSelect,
}: PlanPickerProps) {
  const {t} = useTranslation('premium');
  const styles = useStyles();
  const {formatPercent} = useFormatter();
  const saving = getYearlySaving(plans);
  const savingText =
    saving === undefined
      ? undefined
      : t('saving', {percent: formatPercent(saving / 100, {decimals: 0})});

  return (
    <View role="radiogroup" aria-label={t('plansLabel')} style={styles.list}>
      {plans.map(plan => {
        const isSelected = plan.id === selectedId;
        const name = t(`plans.${plan.id}`);
        const {billing} = getPlanTexts(plan, t);
        const badge = plan.id === 'yearly' ? savingText : undefined;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            label={[name, plan.displayPrice, billing, badge]
              .filter(Boolean)
              .join(', ')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.row, isSelected && styles.selected]}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={22}
              color={isSelected ? 'primary' : 'secondary'}
            />
            <View style={styles.texts}>
              <View style={styles.nameRow}>
                <AppText weight="semibold">{name}</AppText>
                {badge !== undefined && <Tag label={badge} tone="primary" />}
              </View>
              <AppText variant="caption" color="secondary">
                {billing}
              </AppText>
            </View>
            <AmountText maxWidthRatio={0.3}>{plan.displayPrice}</AmountText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  list: {gap: SPACING.sm},
  skeleton: {borderRadius: RADIUS.card},
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  selected: {borderColor: colors.chartLine},
  texts: {flex: 1, gap: 2},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
