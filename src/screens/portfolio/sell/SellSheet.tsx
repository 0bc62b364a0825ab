import {FORM_ERROR, type SubmissionErrors} from 'final-form';
import {useState} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';

import {recordSale, valueSale} from '../../../domain/portfolio/sales';
import type {UnitType} from '../../../domain/units';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useToday} from '../../../hooks/useClock';
import {selectPortfolio} from '../../../store/portfolio/portfolioSlice';
import {updatePortfolio} from '../../../store/portfolio/portfolioThunks';
import {selectCurrency} from '../../../store/settingsSlice';
import {useConversion} from '../hooks/useConversion';
import {usePortfolioWrite} from '../hooks/usePortfolioWrite';
import {type SaleValues, useSaleReader} from './saleForm';
import {SaleFormSheet} from './SaleFormSheet';

interface SellSheetProps {
  initialUnitType: UnitType;
  onClose: () => void;
}

export function SellSheet({initialUnitType, onClose}: SellSheetProps) {
  const {t} = useTranslation('portfolio');
  const today = useToday();
  const runWrite = usePortfolioWrite();
  // The preview must not apply the sale a second time once it is stored.
  const [portfolio] = useState(useAppSelector(selectPortfolio));
  const [currency, setCurrency] = useState(useAppSelector(selectCurrency));
  const [initialValues] = useState<SaleValues>({
    unitType: initialUnitType,
    karat: 'unanswered',
    quantity: '',
    price: '',
    isPriceTyped: false,
    soldAt: today,
  });
  const conversion = useConversion(portfolio, currency);
  const reader = useSaleReader(portfolio, currency);

  async function submitSale(values: SaleValues): Promise<SubmissionErrors> {
    const {order, consumedLots, errors} = reader.readDraft(values);
    if (!order || !consumedLots) {
      return errors;
    }
    if (!valueSale(order, consumedLots, conversion).gain) {
      return {[FORM_ERROR]: t('sale.missingRate')};
    }
    const failure = await runWrite(
      updatePortfolio(current =>
        recordSale(current, order, uuid.v4(), conversion.rates),
      ),
      t('sale.recorded'),
    );
    if (failure === undefined) {
      onClose();
    }
    return {[FORM_ERROR]: failure};
  }

  return (
    <Form<SaleValues>
      initialValues={initialValues}
      validate={values => reader.readDraft(values).errors}
      onSubmit={submitSale}>
      {({values = initialValues}) => (
        <SaleFormSheet
          values={values}
          reader={reader}
          conversion={conversion}
          onCurrencyChange={setCurrency}
          onClose={onClose}
        />
      )}
    </Form>
  );
}
