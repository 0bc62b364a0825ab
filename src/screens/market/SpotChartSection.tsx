import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {GOLD_SYMBOL} from '../../domain/quote';
import {PriceChartSection} from './PriceChartSection';
import {useSpotChartRange} from './useSpotChartRange';

export function SpotChartSection() {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const [range, setRange] = useSpotChartRange();

  return (
    <PriceChartSection
      symbol={GOLD_SYMBOL}
      name={t('title')}
      range={range}
      onRangeChange={setRange}
      action={
        <IconButton
          icon="fullscreen"
          label={t('chart.expand')}
          onPress={() =>
            navigation.navigate('FullscreenChart', {openedBy: 'button'})
          }
        />
      }
    />
  );
}
