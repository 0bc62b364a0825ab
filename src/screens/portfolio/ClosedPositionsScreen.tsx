import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectPortfolio} from '../../store/portfolio/portfolioSlice';
import {SaleList} from './closed/SaleList';
import {AmountsToggle} from './components/AmountsToggle';
import {PortfolioGate} from './components/PortfolioGate';

export function ClosedPositionsScreen() {
  const {t} = useTranslation('portfolio');
  const navigation = useNavigation();
  const portfolio = useAppSelector(selectPortfolio);
  const hasSales = portfolio.sales.length > 0;

  return (
    <Screen
      kind="detail"
      title={t('closed.title')}
      actions={hasSales && <AmountsToggle />}>
      <PortfolioGate>
        {hasSales ? (
          <SaleList portfolio={portfolio} />
        ) : (
          <ScreenScrollView>
            <EmptyState
              icon="receipt-text-outline"
              title={t('closed.emptyTitle')}
              message={t('closed.emptyMessage')}>
              <Button
                label={t('closed.emptyAction')}
                variant="secondary"
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          </ScreenScrollView>
        )}
      </PortfolioGate>
    </Screen>
  );
}
