import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {CardList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../hooks/storeHooks';
import {restorePurchases} from '../../store/entitlement/entitlementThunks';
import {toastShown} from '../../store/toastSlice';
import {useColors} from '../../theme';

const TOPICS = [
  {topic: 'privacy', icon: 'shield-check-outline'},
  {topic: 'terms', icon: 'file-document-outline'},
  {topic: 'dataSources', icon: 'database-outline'},
] as const;

function RestoreRow() {
  const {t} = useTranslation(['settings', 'premium', 'common']);
  const colors = useColors();
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore() {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    dispatch(
      toastShown({
        tone: outcome === 'restored' ? 'success' : 'error',
        message: t(`premium:outcomes.${outcome}`),
      }),
    );
  }

  return (
    <ListRow
      title={t('restore')}
      leading={<Icon name="restore" />}
      trailing={
        isRestoring && (
          <ActivityIndicator
            color={colors.primary}
            aria-label={t('common:loading')}
          />
        )
      }
      onPress={isRestoring ? undefined : startRestore}
    />
  );
}

export function AboutSection() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {appVersion} = useServices();

  return (
    <>
      <SectionHeader title={t('about')} />
      <CardList>
        <RestoreRow />
        {TOPICS.map(({topic, icon}) => (
          <ListRow
            key={topic}
            hasChevron
            title={t(`topics.${topic}`)}
            leading={<Icon name={icon} />}
            onPress={() => navigation.navigate('Information', {topic})}
          />
        ))}
        <ListRow
          title={t('version')}
          value={appVersion}
          leading={<Icon name="information-outline" />}
        />
      </CardList>
    </>
  );
}
