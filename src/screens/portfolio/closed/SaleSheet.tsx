import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useFormatter} from '../../../context/FormatterContext';
import type {CurrencyCode} from '../../../domain/currency';
import {type ClosedPosition, removeSale} from '../../../domain/portfolio/sales';
import {updatePortfolio} from '../../../store/portfolio/portfolioThunks';
import {SPACING} from '../../../theme';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {SaleBreakdown} from '../components/SaleBreakdown';
import {WriteDialog} from '../components/WriteDialog';

interface SaleSheetProps {
  position: ClosedPosition;
  currency: CurrencyCode;
  onClose: () => void;
}

/** The lots of a recorded sale, and its deletion. */
export function SaleSheet({position, currency, onClose}: SaleSheetProps) {
  const {t} = useTranslation('portfolio');
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {formatUnits, formatUnitPrice} = useAmountFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const {sale} = position;
  const quantity = formatUnits(sale.unitType, sale.quantity);

  function openHolding(holdingId: string): void {
    onClose();
    navigation.navigate('HoldingEditor', {holdingId});
  }

  return (
    <Sheet
      title={t('closed.detailTitle', {date: formatDate(sale.soldAt)})}
      onClose={onClose}
      dialog={
        isConfirming && (
          <WriteDialog
            icon="trash-can-outline"
            title={t('closed.deleteTitle')}
            message={t('closed.deleteMessage', {quantity})}
            confirmLabel={t('closed.deleteConfirm')}
            write={updatePortfolio(portfolio => removeSale(portfolio, sale.id))}
            successMessage={t('closed.deleted')}
            onWritten={onClose}
            onCancel={() => setIsConfirming(false)}
          />
        )
      }
      footer={
        <Button
          label={t('closed.delete')}
          variant="destructive"
          icon="trash-can-outline"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <AppText color="secondary" style={styles.terms}>
        {`${quantity} · ${formatUnitPrice(sale)}`}
      </AppText>
      <SaleBreakdown
        figures={position}
        currency={currency}
        onLotPress={openHolding}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  terms: {marginBottom: SPACING.md},
});
