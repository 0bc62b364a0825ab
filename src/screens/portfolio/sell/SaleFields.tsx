import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/FieldRow';
import {SelectField} from '../../../components/fields/SelectField';
import type {Option} from '../../../components/OptionSheet';
import {useFormatter} from '../../../context/FormatterContext';
import type {CurrencyCode} from '../../../domain/currency';
import type {UnitType} from '../../../domain/units';
import {useAppDispatch} from '../../../hooks/storeHooks';
import {settingsChanged} from '../../../store/settingsSlice';
import {SPACING} from '../../../theme';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {CurrencyField} from '../components/CurrencyField';
import {NumberField} from '../components/NumberField';
import {
  type KaratChoice,
  type SaleDraft,
  type SaleValues,
  useSaleField,
} from './saleForm';

/** A longer open quantity does not fit beside the typed text. */
const MAX_SUFFIX_LENGTH = 5;

interface SaleFieldsProps {
  unitTypes: readonly UnitType[];
  draft: SaleDraft;
  currency: CurrencyCode;
  onCurrencyChange: (currency: CurrencyCode) => void;
}

export function SaleFields({
  unitTypes,
  draft,
  currency,
  onCurrencyChange,
}: SaleFieldsProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const dispatch = useAppDispatch();
  const form = useForm<SaleValues>();
  const {formatInput} = useFormatter();
  const {formatQuantity, isHidden} = useAmountFormatter();
  const unitType = useSaleField('unitType');
  const karat = useSaleField('karat');
  const quantity = useSaleField('quantity');
  const price = useSaleField('price');
  const isPriceTyped = useSaleField('isPriceTyped');
  const soldAt = useSaleField('soldAt');

  const available = {quantity: formatQuantity(draft.availableQuantity)};
  const fitsInField = available.quantity.length <= MAX_SUFFIX_LENGTH;
  const karatOptions: Option<KaratChoice>[] = [
    ...draft.karats.map(value => ({
      value,
      label: t('common:karat', {karat: value}),
    })),
    {value: 'all', label: t('sale.allKarats')},
  ];

  function changeUnitType(value: UnitType): void {
    // The karat and the price apply to the previous unit type only.
    if (value !== unitType.value) {
      form.batch(() => {
        unitType.onChange(value);
        karat.onChange('unanswered');
        isPriceTyped.onChange(false);
      });
    }
  }

  function changePrice(text: string): void {
    form.batch(() => {
      isPriceTyped.onChange(true);
      price.onChange(text);
    });
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label={t('fields.unit')}
          options={unitTypes.map(value => ({
            value,
            label: t(`common:units.${value}.name`),
          }))}
          value={unitType.value}
          onChange={changeUnitType}
        />
        <DateField {...soldAt} label={t('fields.date')} />
      </FieldRow>
      {draft.karats.length > 1 && (
        <SelectField
          {...karat}
          label={t('fields.karat')}
          placeholder={t('sale.chooseKarat')}
          hint={t('sale.karatHint')}
          options={karatOptions}
        />
      )}
      <View style={styles.quantityRow}>
        <NumberField
          label={t('fields.quantity')}
          field={{
            ...quantity,
            errorMessage: draft.isOversold
              ? draft.errors.quantity
              : quantity.errorMessage,
          }}
          suffix={fitsInField ? t('sale.available', available) : undefined}
          hint={fitsInField ? undefined : t('sale.availableHint', available)}
          style={styles.quantity}
        />
        <View style={styles.shortcut}>
          {/* Takes the height of the field's label at every font scale. */}
          <AppText variant="caption" aria-hidden>
            {' '}
          </AppText>
          {isHidden ? (
            <Button
              label={t('showAmounts')}
              variant="secondary"
              onPress={() =>
                dispatch(settingsChanged({areAmountsHidden: false}))
              }
            />
          ) : (
            <Button
              label={t('sale.sellAll')}
              variant="secondary"
              isDisabled={draft.availableQuantity === 0}
              onPress={() =>
                quantity.onChange(formatInput(draft.availableQuantity))
              }
            />
          )}
        </View>
      </View>
      {draft.hasLaterLots && (
        <AppText variant="caption" color="secondary">
          {t('sale.laterLots')}
        </AppText>
      )}
      <FieldRow>
        <NumberField
          label={t('fields.pricePerUnit', {
            unit: t(`common:units.${unitType.value}.short`),
          })}
          field={{...price, onChange: changePrice}}
          hint={
            isPriceTyped.value || price.value === ''
              ? undefined
              : t('sale.spotHint')
          }
        />
        <CurrencyField value={currency} onChange={onCurrencyChange} />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  quantityRow: {flexDirection: 'row', gap: SPACING.md},
  quantity: {flex: 1},
  shortcut: {gap: SPACING.xs, minWidth: 96, maxWidth: '50%'},
});
