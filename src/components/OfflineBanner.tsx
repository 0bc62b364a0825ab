import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useFormatter} from '../context/FormatterContext';
import {toLocalDate} from '../domain/calendarDate';
import {useAppSelector} from '../hooks/storeHooks';
import {useToday} from '../hooks/useClock';
import {type DataSource, selectOfflineSince} from '../store/marketSelectors';
import {SPACING} from '../theme';
import {Banner} from './Banner';

interface OfflineBannerProps {
  source?: DataSource;
}

/** Shows while cached data stands in for `source`. Place it below the header. */
export function OfflineBanner({source = 'prices'}: OfflineBannerProps) {
  const {t} = useTranslation();
  const {formatInstant} = useFormatter();
  const today = useToday();
  const updatedAt = useAppSelector(state => selectOfflineSince(state, source));

  if (updatedAt === undefined) {
    return null;
  }
  const style = toLocalDate(updatedAt) === today ? 'time' : 'monthDayTime';
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('offline.updated', {time: formatInstant(updatedAt, style)})}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
