import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {selectIsPortfolioRecovered} from '../../../store/portfolio/portfolioSlice';
import {updatePortfolio} from '../../../store/portfolio/portfolioThunks';
import {toastShown} from '../../../store/toastSlice';
import {SPACING} from '../../../theme';
import {usePortfolioWrite} from '../hooks/usePortfolioWrite';

/** Shows at every launch, until a save has archived the invalid file. */
export function RecoveryBanner() {
  const {t} = useTranslation('portfolio');
  const dispatch = useAppDispatch();
  const runWrite = usePortfolioWrite();
  const isRecovered = useAppSelector(selectIsPortfolioRecovered);

  async function acceptRecovery(): Promise<void> {
    const failure = await runWrite(updatePortfolio(portfolio => portfolio));
    if (failure !== undefined) {
      dispatch(toastShown({tone: 'error', message: failure}));
    }
  }

  if (!isRecovered) {
    return null;
  }
  return (
    <Banner
      icon="history"
      tone="primary"
      message={t('recovered.message')}
      action={
        <Button
          label={t('recovered.dismiss')}
          variant="link"
          onPress={acceptRecovery}
        />
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
