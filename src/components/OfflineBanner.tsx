import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppSelector} from '../hooks/storeHooks';
import {useUpdateTime} from '../hooks/useUpdateTime';
import {type DataSource, selectOfflineSince} from '../store/marketSelectors';
import {SPACING} from '../theme';
import {Banner} from './Banner';

interface OfflineBannerProps {
  source?: DataSource;
}

/** Shows while cached data stands in for `source`. Place it below the header. */
export function OfflineBanner({source = 'prices'}: OfflineBannerProps) {
  const {t} = useTranslation();
  const time = useUpdateTime(
    useAppSelector(state => selectOfflineSince(state, source)),
  );

  if (time === undefined) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('offline.updated', {time})}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
