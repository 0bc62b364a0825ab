import {useTranslation} from 'react-i18next';

import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/FieldRow';
import {SelectField} from '../../../components/fields/SelectField';
import {SwitchField} from '../../../components/fields/SwitchField';
import {TextField} from '../../../components/fields/TextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatter} from '../../../context/FormatterContext';
import {getFinenessLabel, KARATS} from '../../../domain/karat';
import {UNIT_TYPES, UNITS} from '../../../domain/units';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {CurrencyField} from '../components/CurrencyField';
import {NumberField} from '../components/NumberField';
import {type PriceMode, useHoldingField} from './holdingValues';
import type {HoldingDraft} from './useHoldingReader';

const PRICE_MODES: readonly PriceMode[] = ['perUnit', 'total'];
const GRAM_DECIMALS = 3;

interface HoldingFieldsProps {
  /** Above 0, it locks every field but the quantity and the note. */
  soldQuantity: number;
  storedPriceTexts: HoldingDraft['storedPriceTexts'];
  /** Hides the stored quantity and price. */
  isMasked: boolean;
}

export function HoldingFields({
  soldQuantity,
  storedPriceTexts,
  isMasked,
}: HoldingFieldsProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const {formatQuantity} = useFormatter();
  const amounts = useAmountFormatter();
  const unitType = useHoldingField('unitType');
  const quantity = useHoldingField('quantity');
  const karat = useHoldingField('karat');
  const priceMode = useHoldingField('priceMode');
  const price = useHoldingField('price');
  const currency = useHoldingField('currency');
  const purchasedAt = useHoldingField('purchasedAt');
  const isGift = useHoldingField('isGift');
  const note = useHoldingField('note');

  const {kind, fixedKarat} = UNITS[unitType.value];
  const isLocked = soldQuantity > 0;
  const weightHint = kind === 'weight' ? t('editor.weightHint') : undefined;
  const soldHint = t('editor.soldHint', {
    quantity: amounts.formatQuantity(soldQuantity),
  });
  const unitLabel = t(`common:units.${unitType.value}.short`);
  const unitOptions = UNIT_TYPES.map(value => ({
    value,
    label: t(`common:units.${value}.name`),
    group: t(`unitKinds.${UNITS[value].kind}`),
    detail: t('editor.grams', {
      grams: formatQuantity(UNITS[value].gramsPerUnit, GRAM_DECIMALS),
    }),
  }));
  const karatOptions = KARATS.map(value => ({
    value,
    label: t('common:karat', {karat: value}),
    detail: getFinenessLabel(value),
  }));

  // A stored price is converted. A typed price stays, and takes the new meaning.
  function changePriceMode(mode: PriceMode): void {
    priceMode.onChange(mode);
    if (storedPriceTexts) {
      price.onChange(storedPriceTexts[mode]);
    }
  }

  return (
    <>
      <FieldRow>
        <SelectField
          {...unitType}
          label={t('fields.unit')}
          options={unitOptions}
          isDisabled={isLocked}
        />
        <SelectField
          label={t('fields.karat')}
          options={karatOptions}
          value={fixedKarat ?? karat.value}
          onChange={karat.onChange}
          isDisabled={isLocked || fixedKarat !== undefined}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label={t('fields.quantity')}
          field={quantity}
          suffix={kind === 'weight' ? unitLabel : undefined}
          hint={isLocked ? soldHint : weightHint}
          isMasked={isMasked}
        />
        <DateField
          {...purchasedAt}
          label={t('fields.date')}
          isDisabled={isLocked}
        />
      </FieldRow>
      {!isGift.value && !isLocked && (
        <SegmentedControl
          label={t('editor.priceMode')}
          segments={PRICE_MODES.map(value => ({
            value,
            label: t(`editor.${value}`),
          }))}
          value={priceMode.value}
          onChange={changePriceMode}
        />
      )}
      {!isGift.value && (
        <FieldRow>
          <NumberField
            label={
              priceMode.value === 'total'
                ? t('editor.totalPrice')
                : t('fields.pricePerUnit', {unit: unitLabel})
            }
            field={price}
            isDisabled={isLocked}
            isMasked={isMasked}
          />
          <CurrencyField {...currency} isDisabled={isLocked} />
        </FieldRow>
      )}
      <SwitchField
        {...isGift}
        label={t('gift')}
        hint={t('editor.giftHint')}
        isDisabled={isLocked}
      />
      <TextField
        multiline
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        value={note.value}
        errorMessage={note.errorMessage}
        onChangeText={note.onChange}
        onBlur={note.onBlur}
      />
    </>
  );
}
