import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {SPACING} from '../../theme';
import {DeleteAllDialog} from './DeleteAllDialog';
import {ExportSheet} from './ExportSheet';

/** The "Your data" section of Settings. */
export function DataSection() {
  const {t} = useTranslation('transfer');
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'export' | 'deleteAll'>();
  const closeOverlay = () => setOverlay(undefined);

  return (
    <>
      <SectionHeader title={t('section.title')} />
      <CardList>
        <ListRow
          hasChevron
          title={t('section.export')}
          leading={<Icon name="export-variant" />}
          onPress={() => setOverlay('export')}
        />
        <ListRow
          hasChevron
          title={t('section.import')}
          leading={<Icon name="import" />}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          title={t('section.deleteAll')}
          titleColor="loss"
          leading={<Icon name="trash-can-outline" color="loss" />}
          onPress={() => setOverlay('deleteAll')}
        />
      </CardList>
      <AppText variant="caption" color="secondary" style={styles.note}>
        {t('section.backupNote')}
      </AppText>
      {overlay === 'export' && <ExportSheet onClose={closeOverlay} />}
      {overlay === 'deleteAll' && <DeleteAllDialog onClose={closeOverlay} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: SPACING.sm},
});
