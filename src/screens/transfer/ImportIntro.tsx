import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {defineStyles, SPACING} from '../../theme';
import {type ImportControls, ImportStep} from './ImportStep';

function ExampleTable() {
  const {t} = useTranslation('transfer');
  const styles = useStyles();
  const columns = Object.values(t('import.example', {returnObjects: true}));

  return (
    <CardList>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        {columns.map(([header, ...cells]) => (
          <View key={header} style={styles.column}>
            <AppText
              variant="caption"
              weight="semibold"
              color="primary"
              style={[styles.cell, styles.header]}>
              {header}
            </AppText>
            {cells.map(cell => (
              <AppText key={cell} variant="caption" style={styles.cell}>
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </CardList>
  );
}

interface ImportIntroProps {
  controls: ImportControls;
}

export function ImportIntro({controls}: ImportIntroProps) {
  const {t} = useTranslation('transfer');
  const styles = useStyles();

  return (
    <ImportStep
      errorMessage={controls.errorMessage}
      buttons={
        <Button
          label={t('import.chooseFile')}
          icon="folder-open-outline"
          isBusy={controls.isBusy}
          onPress={controls.chooseFile}
        />
      }>
      <View>
        <EmptyState
          icon="tray-arrow-down"
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      </View>
      <CardList>
        <ListRow
          title={t('import.backupTitle')}
          titleWeight="semibold"
          subtitle={t('import.backupDetail')}
          leading={<IconBadge name="shield-check-outline" />}
        />
        <ListRow
          title={t('import.spreadsheetTitle')}
          titleWeight="semibold"
          subtitle={t('import.spreadsheetDetail')}
          leading={<IconBadge name="table" />}
        />
      </CardList>
      <SectionHeader title={t('import.exampleTitle')} />
      <ExampleTable />
      <AppText variant="caption" color="secondary" style={styles.note}>
        {t('import.exampleNote')}
      </AppText>
    </ImportStep>
  );
}

const useStyles = defineStyles(colors => ({
  table: {flexGrow: 1},
  column: {flexGrow: 1},
  cell: {paddingLeft: SPACING.md, paddingVertical: SPACING.sm},
  header: {backgroundColor: colors.primaryTint},
  note: {marginTop: SPACING.sm},
}));
