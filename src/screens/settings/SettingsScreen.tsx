import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CardList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectAlerts} from '../../store/alerts/alertsSlice';
import {DataSection} from '../transfer/DataSection';
import {AboutSection} from './AboutSection';
import {DisplaySection} from './DisplaySection';
import {PremiumStatusCard} from './PremiumStatusCard';

export function SettingsScreen() {
  const {t} = useTranslation(['settings', 'alerts']);
  const navigation = useNavigation();
  const alertCount = useAppSelector(state => selectAlerts(state).length);

  return (
    <Screen kind="tab" title={t('title')}>
      <ScreenScrollView>
        <PremiumStatusCard />
        <DisplaySection />
        <SectionHeader title={t('notifications')} />
        <CardList>
          <ListRow
            hasChevron
            title={t('alerts:title')}
            value={
              alertCount > 0 ? t('alertCount', {alertCount}) : t('noAlerts')
            }
            leading={<Icon name="bell-outline" />}
            onPress={() => navigation.navigate('Alerts')}
          />
        </CardList>
        <DataSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
