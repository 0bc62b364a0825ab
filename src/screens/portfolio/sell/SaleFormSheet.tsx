import {useState} from 'react';
import {useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Sheet} from '../../../components/Sheet';
import type {CurrencyCode} from '../../../domain/currency';
import type {Conversion} from '../../../domain/portfolio/cost';
import {valueSale} from '../../../domain/portfolio/sales';
import {SPACING} from '../../../theme';
import {DiscardDialog} from '../components/DiscardDialog';
import {SaleBreakdown} from '../components/SaleBreakdown';
import {SubmitButton} from '../components/SubmitButton';
import {SaleFields} from './SaleFields';
import type {SaleReader, SaleValues} from './saleForm';
import {useSpotPrefill} from './useSpotPrefill';

interface SaleFormSheetProps {
  values: SaleValues;
  reader: SaleReader;
  conversion: Conversion;
  onCurrencyChange: (currency: CurrencyCode) => void;
  onClose: () => void;
}

/** The fields of a sale, and the live preview of its lots, cost and gain. */
export function SaleFormSheet({
  values,
  reader,
  conversion,
  onCurrencyChange,
  onClose,
}: SaleFormSheetProps) {
  const {t} = useTranslation('portfolio');
  const {submitting} = useFormState<SaleValues>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {currency} = conversion;
  const draft = reader.readDraft(values);
  useSpotPrefill(values, draft, currency);

  function requestClose(): void {
    if (submitting) {
      return;
    }
    if (values.quantity !== '' || values.isPriceTyped) {
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('sale.title')}
      onClose={requestClose}
      dialog={
        isDiscarding && (
          <DiscardDialog
            onDiscard={onClose}
            onCancel={() => setIsDiscarding(false)}
          />
        )
      }
      footer={<SubmitButton label={t('sale.confirm')} />}>
      <View style={styles.content}>
        <SaleFields
          unitTypes={reader.unitTypes}
          draft={draft}
          currency={currency}
          onCurrencyChange={onCurrencyChange}
        />
        {draft.order && draft.consumedLots ? (
          <SaleBreakdown
            figures={valueSale(draft.order, draft.consumedLots, conversion)}
            currency={currency}
          />
        ) : (
          <Banner icon="information-outline" message={t('sale.previewHint')} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
});
