import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {MAX_NOTE_LENGTH} from '../../domain/portfolio/schema';
import {MAX_CELL_ERRORS} from '../../domain/transfer/limits';
import type {CellError} from '../../domain/transfer/spreadsheet/CellReader';
import {SPACING} from '../../theme';
import {ErrorBanner} from './ErrorBanner';

const MAX_VALUE_LENGTH = 60;

interface CellErrorRowProps {
  error: CellError;
}

function CellErrorRow({
  error: {code, rowNumber, column, text},
}: CellErrorRowProps) {
  const {t} = useTranslation('transfer');
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" weight="semibold" style={styles.location}>
          {column
            ? t('problems.cell', {row: rowNumber, header: column.header})
            : t('problems.row', {row: rowNumber})}
        </AppText>
        {text !== '' && (
          <AppText
            variant="label"
            color="loss"
            numberOfLines={1}
            style={styles.value}>
            {t('problems.value', {text: text.slice(0, MAX_VALUE_LENGTH)})}
          </AppText>
        )}
      </View>
      <AppText variant="label" color="secondary">
        {t(`cellErrors.${code}`, {noteLimit: MAX_NOTE_LENGTH})}
      </AppText>
    </View>
  );
}

interface CellErrorListProps {
  errors: readonly CellError[];
}

export function CellErrorList({errors}: CellErrorListProps) {
  const {t} = useTranslation('transfer');
  const count = errors.length;
  return (
    <View style={styles.list}>
      <ErrorBanner
        message={t(
          count >= MAX_CELL_ERRORS ? 'problems.truncated' : 'problems.summary',
          {count},
        )}
      />
      <CardList>
        {errors.map((error, index) => (
          <CellErrorRow key={index} error={error} />
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.md, marginTop: SPACING.md},
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: {flexDirection: 'row', gap: SPACING.md},
  location: {flex: 1},
  value: {maxWidth: '45%'},
});
