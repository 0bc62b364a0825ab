import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Skeleton} from '../../components/Skeleton';
import {StickyFooter} from '../../components/StickyFooter';
import {MAX_ALERT_COUNT, type PriceAlert} from '../../domain/alerts';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectAlerts, selectAlertsStatus} from '../../store/alerts/alertsSlice';
import {SPACING} from '../../theme';
import {AlertRow} from './AlertRow';
import {AlertSheet} from './AlertSheet';
import {CurrentPriceCard} from './CurrentPriceCard';
import {PermissionBanner} from './PermissionBanner';
import {UnreadableAlerts} from './UnreadableAlerts';

const NOTES = [
  {name: 'backgroundNote', icon: 'clock-outline'},
  {name: 'repeatNote', icon: 'repeat'},
] as const;

export function AlertsScreen() {
  const {t} = useTranslation('alerts');
  const alerts = useAppSelector(selectAlerts);
  const status = useAppSelector(selectAlertsStatus);
  const [sheet, setSheet] = useState<{alert?: PriceAlert}>();
  const isFull = alerts.length >= MAX_ALERT_COUNT;

  if (status === 'unreadable') {
    return (
      <Screen kind="detail" title={t('title')}>
        <ScreenScrollView>
          <UnreadableAlerts />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen kind="detail" title={t('title')}>
      <OfflineBanner />
      <ScreenScrollView isRefreshable contentContainerStyle={styles.content}>
        <PermissionBanner />
        <CurrentPriceCard />
        {status === 'loading' && <Skeleton height={128} />}
        {status === 'ready' && alerts.length === 0 && (
          <EmptyState
            isCompact
            icon="bell-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        {alerts.length > 0 && (
          <CardList>
            {alerts.map(alert => (
              <AlertRow
                key={alert.id}
                alert={alert}
                onPress={() => setSheet({alert})}
              />
            ))}
          </CardList>
        )}
        {NOTES.map(({name, icon}) => (
          <View key={name} style={styles.note}>
            <Icon name={icon} size={16} />
            <AppText variant="caption" color="secondary" style={styles.text}>
              {t(name)}
            </AppText>
          </View>
        ))}
      </ScreenScrollView>
      <StickyFooter>
        {isFull && (
          <AppText variant="caption" color="secondary" align="center">
            {t('limitReached', {limit: MAX_ALERT_COUNT})}
          </AppText>
        )}
        <Button
          icon="plus"
          label={t('add')}
          isDisabled={isFull}
          onPress={() => setSheet({})}
        />
      </StickyFooter>
      {sheet && (
        <AlertSheet alert={sheet.alert} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
  note: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs},
  text: {flex: 1},
});
