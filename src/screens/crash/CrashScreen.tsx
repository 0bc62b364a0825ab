import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectPortfolio} from '../../store/portfolio/portfolioSlice';
import {exportPortfolio} from '../../store/transfer/exportThunks';
import {defineStyles, SPACING} from '../../theme';
import {ErrorBanner} from '../transfer/ErrorBanner';
import {useAsyncAction} from '../transfer/useAsyncAction';

interface CrashScreenProps {
  onRestart: () => void;
}

/** Renders outside the navigator, and shows no data, which may be what failed. */
export function CrashScreen({onRestart}: CrashScreenProps) {
  const {t} = useTranslation('transfer');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasHoldings = useAppSelector(
    state => selectPortfolio(state).holdings.length > 0,
  );
  const {isBusy, errorMessage, runAction} = useAsyncAction(() =>
    t('export.failed'),
  );

  async function exportBackup(): Promise<void> {
    await dispatch(exportPortfolio('backup'));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}
        />
        <ErrorBanner message={errorMessage} />
        <Button label={t('crash.restart')} icon="restart" onPress={onRestart} />
        {hasHoldings && (
          <Button
            variant="secondary"
            label={t('crash.export')}
            icon="export-variant"
            isBusy={isBusy}
            onPress={() => runAction(exportBackup)}
          />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = defineStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg},
}));
