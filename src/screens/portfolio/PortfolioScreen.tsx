import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectPortfolio} from '../../store/portfolio/portfolioSlice';
import {Overview} from './overview/Overview';
import {RecoveryBanner} from './overview/RecoveryBanner';
import {AmountsToggle} from './components/AmountsToggle';
import {PortfolioGate} from './components/PortfolioGate';

export function PortfolioScreen() {
  const {t} = useTranslation('portfolio');
  const navigation = useNavigation();
  const portfolio = useAppSelector(selectPortfolio);
  const hasHoldings = portfolio.holdings.length > 0;

  return (
    <Screen
      kind="tab"
      title={t('title')}
      actions={hasHoldings && <AmountsToggle />}>
      <OfflineBanner />
      <RecoveryBanner />
      <PortfolioGate>
        {hasHoldings ? (
          <Overview portfolio={portfolio} />
        ) : (
          <ScreenScrollView>
            <EmptyState
              icon="gold"
              title={t('empty.title')}
              message={t('empty.message')}>
              <Button
                label={t('addPurchase')}
                icon="plus"
                onPress={() => navigation.navigate('HoldingEditor')}
              />
              <Button
                label={t('empty.import')}
                variant="link"
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          </ScreenScrollView>
        )}
      </PortfolioGate>
    </Screen>
  );
}
