import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import type {Entitlement} from '../../domain/entitlement';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useClock} from '../../hooks/useClock';
import {
  selectAccess,
  selectEntitlement,
} from '../../store/entitlement/entitlementSlice';
import {toastShown} from '../../store/toastSlice';

const ROW_HEIGHT = 64;

interface PlanRowProps {
  entitlement: Entitlement;
}

function PlanRow({entitlement: {plan, expiresAt}}: PlanRowProps) {
  const {t} = useTranslation(['settings', 'premium']);
  const {formatInstant} = useFormatter();
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const expiryTime = Date.parse(expiresAt ?? '');
  // A cached entitlement can outlast its period while the store is unreachable.
  const hasFutureExpiry = useClock(now => expiryTime > now);
  const title = plan
    ? t('status.plan', {plan: t(`premium:plans.${plan}`)})
    : t('status.premium');
  const rowProps = {
    title,
    titleWeight: 'semibold',
    leading: <IconBadge name="crown" />,
  } as const;

  function openManagement() {
    billing.openManagement().catch(() => {
      dispatch(toastShown({tone: 'error', message: t('status.manageFailed')}));
    });
  }

  if (plan === 'lifetime') {
    return <ListRow {...rowProps} subtitle={t('status.lifetime')} />;
  }
  const subtitle = hasFutureExpiry
    ? t('status.until', {date: formatInstant(expiryTime, 'date')})
    : t('status.active');
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      label={[title, subtitle, t('status.manage')].join(', ')}
      trailing={
        <AppText variant="label" weight="semibold" color="primary">
          {t('status.manage')}
        </AppText>
      }
      onPress={openManagement}
    />
  );
}

export function PremiumStatusCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const access = useAppSelector(selectAccess);
  const entitlement = useAppSelector(selectEntitlement);

  if (access === 'unknown') {
    return <Skeleton height={ROW_HEIGHT} />;
  }
  return (
    <CardList>
      {entitlement?.premium ? (
        <PlanRow entitlement={entitlement} />
      ) : (
        <ListRow
          hasChevron
          title={t('status.upgrade')}
          titleWeight="semibold"
          subtitle={t('status.upgradeDetail')}
          leading={<IconBadge name="crown-outline" />}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </CardList>
  );
}
