import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {EMPTY_PORTFOLIO} from '../../../domain/portfolio/holdings';
import {useAppDispatch} from '../../../hooks/storeHooks';
import {selectPortfolioStatus} from '../../../store/portfolio/portfolioSlice';
import {
  loadPortfolio,
  replacePortfolio,
} from '../../../store/portfolio/portfolioThunks';
import {toastShown} from '../../../store/toastSlice';
import type {AppThunk} from '../../../store/types';
import {WriteDialog} from './WriteDialog';

function retryLoad(failureMessage: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadPortfolio());
    if (selectPortfolioStatus(getState()) !== 'ready') {
      dispatch(toastShown({tone: 'error', message: failureMessage}));
    }
  };
}

interface UnavailablePortfolioProps {
  status: 'unreadable' | 'newerVersion';
}

export function UnavailablePortfolio({status}: UnavailablePortfolioProps) {
  const {t} = useTranslation(['portfolio', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScreenScrollView>
      <EmptyState
        icon={status === 'unreadable' ? 'file-alert-outline' : 'update'}
        title={t(`unavailable.${status}.title`)}
        message={t(`unavailable.${status}.message`)}>
        <Button
          label={t('common:retry')}
          onPress={() => dispatch(retryLoad(t('unavailable.stillFailing')))}
        />
        <Button
          label={t('unavailable.import')}
          variant="secondary"
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          label={t('unavailable.restart')}
          variant="link"
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <WriteDialog
          icon="restart"
          title={t('unavailable.restartTitle')}
          message={t('unavailable.restartMessage')}
          confirmLabel={t('unavailable.restartConfirm')}
          write={replacePortfolio(EMPTY_PORTFOLIO)}
          onWritten={() => setIsConfirming(false)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenScrollView>
  );
}
