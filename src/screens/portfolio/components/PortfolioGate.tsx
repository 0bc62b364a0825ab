import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CONTENT_PADDING} from '../../../components/ScreenScrollView';
import {Skeleton} from '../../../components/Skeleton';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectPortfolioStatus} from '../../../store/portfolio/portfolioSlice';
import {SPACING} from '../../../theme';
import {UnavailablePortfolio} from './UnavailablePortfolio';

interface PortfolioGateProps {
  children: ReactNode;
}

/** Renders `children` only once the stored portfolio has loaded. */
export function PortfolioGate({children}: PortfolioGateProps) {
  const status = useAppSelector(selectPortfolioStatus);

  if (status === 'loading') {
    return (
      <View style={styles.skeletons}>
        <Skeleton height={88} width="70%" />
        <Skeleton height={96} />
        <Skeleton height={64} />
        <Skeleton height={48} />
        <Skeleton height={200} />
      </View>
    );
  }
  return status === 'ready' ? (
    children
  ) : (
    <UnavailablePortfolio status={status} />
  );
}

const styles = StyleSheet.create({
  skeletons: {...CONTENT_PADDING, flex: 1, gap: SPACING.md, overflow: 'hidden'},
});
