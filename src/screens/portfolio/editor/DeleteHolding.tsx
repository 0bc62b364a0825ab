import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useFormatter} from '../../../context/FormatterContext';
import {removeHolding} from '../../../domain/portfolio/holdings';
import type {Holding} from '../../../domain/portfolio/types';
import {updatePortfolio} from '../../../store/portfolio/portfolioThunks';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {WriteDialog} from '../components/WriteDialog';

interface DeleteHoldingProps {
  holding: Holding;
  /** Set when a sale has consumed part of the holding. */
  blockedReason: string | undefined;
  onDeleted: () => void;
}

export function DeleteHolding({
  holding,
  blockedReason,
  onDeleted,
}: DeleteHoldingProps) {
  const {t} = useTranslation('portfolio');
  const {formatDate} = useFormatter();
  const {formatUnits} = useAmountFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('editor.delete')}
        variant="destructive"
        icon="trash-can-outline"
        isDisabled={blockedReason !== undefined}
        onPress={() => setIsConfirming(true)}
      />
      {blockedReason !== undefined && (
        <AppText variant="caption" color="secondary" align="center">
          {blockedReason}
        </AppText>
      )}
      {isConfirming && (
        <WriteDialog
          icon="trash-can-outline"
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage', {
            holding: formatUnits(holding.unitType, holding.quantity),
            date: formatDate(holding.purchasedAt),
          })}
          confirmLabel={t('editor.deleteConfirm')}
          write={updatePortfolio(portfolio =>
            removeHolding(portfolio, holding.id),
          )}
          successMessage={t('editor.deleted')}
          onWritten={() => {
            setIsConfirming(false);
            onDeleted();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
