import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Tag} from '../../components/Tag';
import {listCurrencies} from '../../domain/portfolio/cost';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useExchangeRates} from '../../hooks/useExchangeRates';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../../store/portfolio/portfolioSlice';
import {
  type ExportKind,
  exportPortfolio,
} from '../../store/transfer/exportThunks';
import {SPACING, useColors} from '../../theme';
import {ErrorBanner} from './ErrorBanner';
import {useAsyncAction} from './useAsyncAction';
import {useTransferText} from './useTransferText';

interface ExportSheetProps {
  onClose: () => void;
}

const ICONS: Record<ExportKind, IconName> = {
  backup: 'shield-check-outline',
  holdings: 'gold',
  sales: 'swap-horizontal',
};

function ExportOptions({onClose}: ExportSheetProps) {
  const {t} = useTranslation('transfer');
  const {describeRecords} = useTransferText();
  const dispatch = useAppDispatch();
  const portfolio = useAppSelector(selectPortfolio);
  const {holdings, sales} = portfolio;
  const currencies = useMemo(() => listCurrencies(portfolio), [portfolio]);
  const {rates} = useExchangeRates(currencies);
  const {errorMessage, runAction} = useAsyncAction(() => t('export.failed'));

  function shareExport(kind: ExportKind): Promise<void> {
    return runAction(async () => {
      if ((await dispatch(exportPortfolio(kind, rates))) === 'shared') {
        onClose();
      }
    });
  }

  function renderOption(kind: ExportKind, subtitle: string, hasRecords = true) {
    return (
      <ListRow
        title={t(`export.${kind}`)}
        titleWeight="semibold"
        titleColor={hasRecords ? 'text' : 'secondary'}
        subtitle={hasRecords ? subtitle : t('export.noSales')}
        leading={<IconBadge name={ICONS[kind]} />}
        trailing={
          <Tag label={kind === 'backup' ? 'JSON' : 'CSV'} tone="neutral" />
        }
        onPress={hasRecords ? () => shareExport(kind) : undefined}
      />
    );
  }

  return (
    <View style={styles.content}>
      <View style={styles.options}>
        {renderOption(
          'backup',
          t('export.backupDetail', {
            records: describeRecords(holdings.length, sales.length),
          }),
        )}
        {renderOption(
          'holdings',
          t('export.spreadsheetDetail', {
            records: t('holdingCount', {count: holdings.length}),
          }),
        )}
        {renderOption(
          'sales',
          t('export.spreadsheetDetail', {
            records: t('saleCount', {count: sales.length}),
          }),
          sales.length > 0,
        )}
      </View>
      <ErrorBanner message={errorMessage} />
      <AppText variant="caption" color="secondary">
        {t('export.privacy')}
      </AppText>
    </View>
  );
}

function ExportContent({onClose}: ExportSheetProps) {
  const {t} = useTranslation(['transfer', 'common']);
  const colors = useColors();
  const status = useAppSelector(selectPortfolioStatus);
  const {holdings} = useAppSelector(selectPortfolio);

  if (status === 'loading') {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t('common:loading')}
      />
    );
  }
  if (status !== 'ready') {
    return <ErrorBanner message={t('notLoaded')} />;
  }
  return holdings.length > 0 ? (
    <ExportOptions onClose={onClose} />
  ) : (
    <EmptyState
      isCompact
      icon="tray-arrow-up"
      title={t('export.emptyTitle')}
      message={t('export.emptyMessage')}
    />
  );
}

export function ExportSheet({onClose}: ExportSheetProps) {
  const {t} = useTranslation('transfer');
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <ExportContent onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm},
  // The rows bring their own horizontal padding.
  options: {marginHorizontal: -SPACING.lg},
});
