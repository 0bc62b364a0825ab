import {useTranslation} from 'react-i18next';

import {SelectField} from '../../../components/fields/SelectField';
import {CURRENCY_CODES, type CurrencyCode} from '../../../domain/currency';

interface CurrencyFieldProps {
  value: CurrencyCode;
  isDisabled?: boolean;
  onChange: (currency: CurrencyCode) => void;
}

export function CurrencyField(props: CurrencyFieldProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const options = CURRENCY_CODES.map(code => ({
    value: code,
    label: code,
    detail: t(`common:currencies.${code}`),
  }));
  return (
    <SelectField {...props} label={t('fields.currency')} options={options} />
  );
}
