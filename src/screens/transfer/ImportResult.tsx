import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {Portfolio} from '../../domain/portfolio/types';
import {useAppDispatch} from '../../hooks/storeHooks';
import {replacePortfolio} from '../../store/portfolio/portfolioThunks';
import {toastShown} from '../../store/toastSlice';
import type {ImportReceipt} from '../../store/transfer/importThunks';
import {ImportStep} from './ImportStep';
import {useAsyncAction} from './useAsyncAction';
import {useTransferText} from './useTransferText';

interface ImportResultProps {
  receipt: ImportReceipt;
  onUndone: () => void;
}

export function ImportResult({receipt, onUndone}: ImportResultProps) {
  const {t} = useTranslation(['transfer', 'common']);
  const {describeRecords} = useTransferText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {isBusy, errorMessage, runAction} = useAsyncAction(() =>
    t('result.undoFailed'),
  );
  const {kind, holdingCount, saleCount, previous} = receipt;

  async function undoImport(portfolio: Portfolio): Promise<void> {
    await dispatch(replacePortfolio(portfolio));
    dispatch(toastShown({tone: 'success', message: t('result.undone')}));
    onUndone();
  }

  return (
    <ImportStep
      errorMessage={errorMessage}
      buttons={
        <>
          <Button
            label={t('common:done')}
            onPress={() => navigation.goBack()}
          />
          {previous && (
            <Button
              variant="link"
              icon="undo"
              label={t('result.undo')}
              isBusy={isBusy}
              onPress={() => runAction(() => undoImport(previous))}
            />
          )}
        </>
      }>
      <EmptyState
        icon="check"
        title={t(`result.${kind}Title`)}
        message={t(`result.${kind}Message`, {
          records: describeRecords(holdingCount, saleCount),
          holdings: t('holdingCount', {count: holdingCount}),
        })}
      />
    </ImportStep>
  );
}
