import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SwitchField} from '../../components/fields/SwitchField';
import {SectionHeader} from '../../components/SectionHeader';
import type {ImportPlan} from '../../domain/transfer/importPlan';
import type {Table} from '../../domain/transfer/spreadsheet/table';
import {SPACING} from '../../theme';
import {HoldingSample} from './HoldingSample';

const MAX_LISTED_ITEMS = 10;

function joinItems(items: readonly (string | number)[]): string {
  const listed = items.slice(0, MAX_LISTED_ITEMS).join(', ');
  return items.length > MAX_LISTED_ITEMS ? `${listed}…` : listed;
}

interface PlanSummaryProps {
  table: Table;
  plan: ImportPlan;
  includesDuplicates: boolean;
  onIncludeDuplicates: (includesDuplicates: boolean) => void;
}

/** What a spreadsheet adds, and everything in it that is left out. */
export function PlanSummary({
  table,
  plan,
  includesDuplicates,
  onIncludeDuplicates,
}: PlanSummaryProps) {
  const {t} = useTranslation('transfer');
  const {holdings, duplicateCount, soldCount, partlySoldCount} = plan;
  const {ignoredHeaders, skippedRowNumbers} = table;
  const soldNotices = [
    soldCount > 0 && t('spreadsheet.sold', {count: soldCount}),
    partlySoldCount > 0 &&
      t('spreadsheet.partlySold', {count: partlySoldCount}),
  ].filter(Boolean);
  const omissions = [
    skippedRowNumbers.length > 0 &&
      t('spreadsheet.skippedRows', {
        count: skippedRowNumbers.length,
        rows: joinItems(skippedRowNumbers),
      }),
    ignoredHeaders.length > 0 &&
      t('spreadsheet.ignoredColumns', {columns: joinItems(ignoredHeaders)}),
  ].filter(Boolean);

  return (
    <>
      {holdings.length === 0 && (
        <Banner
          icon="check-circle-outline"
          tone="gain"
          message={t('spreadsheet.nothingNew')}
          style={styles.notice}
        />
      )}
      {soldNotices.length > 0 && (
        <Banner
          icon="swap-horizontal"
          tone="primary"
          message={[...soldNotices, t('spreadsheet.salesNeedBackup')].join(' ')}
          style={styles.notice}
        />
      )}
      {omissions.length > 0 && (
        <Banner
          icon="information-outline"
          message={omissions.join('\n')}
          style={styles.notice}
        />
      )}
      {duplicateCount > 0 && (
        <Card style={styles.notice}>
          <SwitchField
            label={t('spreadsheet.duplicates', {count: duplicateCount})}
            hint={t('spreadsheet.duplicatesHint', {count: duplicateCount})}
            value={includesDuplicates}
            onChange={onIncludeDuplicates}
          />
        </Card>
      )}
      {holdings.length > 0 && (
        <View>
          <SectionHeader title={t('spreadsheet.toAdd')} />
          <HoldingSample holdings={holdings} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginTop: SPACING.md},
});
