import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../context/FormatterContext';
import type {Holding} from '../../domain/portfolio/types';
import type {Backup} from '../../domain/transfer/backup';
import {getFineOunces} from '../../domain/units';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../../store/portfolio/portfolioSlice';
import {restoreBackup} from '../../store/transfer/importThunks';
import {SPACING} from '../../theme';
import {FileHeader} from './FileHeader';
import {HoldingSample} from './HoldingSample';
import {type ImportControls, ImportStep} from './ImportStep';
import {useTransferText} from './useTransferText';

const OUNCE_DECIMALS = 3;

function sumFineOunces(holdings: readonly Holding[]): number {
  return holdings.reduce(
    (sum, {remainingQty, unitType, karat}) =>
      sum + getFineOunces(remainingQty, unitType, karat),
    0,
  );
}

/** Returns what a restore would replace, or undefined when it replaces nothing. */
function useReplacementWarning(): string | undefined {
  const {t} = useTranslation('transfer');
  const {describeRecords} = useTransferText();
  const status = useAppSelector(selectPortfolioStatus);
  const {holdings, sales} = useAppSelector(selectPortfolio);
  if (status === 'unreadable' || status === 'newerVersion') {
    return t('backup.replacesUnreadable');
  }
  return holdings.length > 0
    ? t('backup.replaces', {
        records: describeRecords(holdings.length, sales.length),
      })
    : undefined;
}

interface BackupPreviewProps {
  name: string;
  backup: Backup;
  controls: ImportControls;
}

export function BackupPreview({name, backup, controls}: BackupPreviewProps) {
  const {t} = useTranslation(['transfer', 'common']);
  const {formatInstant, formatQuantity} = useFormatter();
  const warning = useReplacementWarning();
  const {holdings, sales} = backup.portfolio;
  const fineOunces = useMemo(() => sumFineOunces(holdings), [holdings]);

  return (
    <ImportStep
      errorMessage={controls.errorMessage}
      buttons={
        <>
          <Button
            label={t(warning ? 'backup.replace' : 'backup.restore')}
            isBusy={controls.isBusy}
            onPress={() =>
              controls.applyImport(restoreBackup(backup.portfolio))
            }
          />
          <Button
            variant="link"
            label={t('import.chooseAnother')}
            onPress={controls.chooseFile}
          />
        </>
      }>
      <FileHeader
        icon="shield-check-outline"
        name={name}
        description={t('backup.exportedAt', {
          date: formatInstant(backup.exportedAt, 'date'),
        })}
      />
      {warning && (
        <Banner
          icon="swap-horizontal"
          tone="primary"
          message={warning}
          style={styles.warning}
        />
      )}
      <SectionHeader title={t('backup.contents')} />
      <Card>
        <DetailRow
          label={t('backup.holdings')}
          value={formatQuantity(holdings.length)}
        />
        <DetailRow
          label={t('backup.sales')}
          value={formatQuantity(sales.length)}
        />
        <DetailRow
          label={t('backup.fineGold')}
          value={`${formatQuantity(fineOunces, OUNCE_DECIMALS)} ${t('common:units.oz.short')}`}
        />
      </Card>
      {holdings.length > 0 && (
        <>
          <SectionHeader title={t('backup.purchases')} />
          <HoldingSample holdings={holdings} />
        </>
      )}
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  warning: {marginTop: SPACING.md},
});
