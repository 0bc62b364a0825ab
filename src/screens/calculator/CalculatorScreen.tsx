import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SPACING} from '../../theme';
import {AdjustCard} from './AdjustCard';
import {EntryCard} from './EntryCard';
import {KaratTable} from './KaratTable';
import {LiveUnitPrice} from './LiveUnitPrice';
import {ResultCard} from './ResultCard';
import {useCalculation} from './useCalculation';
import {usePercentageFields} from './usePercentageFields';

export function CalculatorScreen() {
  const {t} = useTranslation('calculator');
  const navigation = useNavigation();
  const percentageFields = usePercentageFields();
  const arePercentagesValid = percentageFields.every(
    field => field.errorMessage === undefined,
  );
  const calculation = useCalculation(arePercentagesValid);
  const {mode, appraisal, prefill} = calculation;

  return (
    <Screen kind="tab" title={t('title')} actions={<LiveUnitPrice />}>
      <OfflineBanner />
      <ScreenScrollView isRefreshable>
        <View style={styles.cards}>
          <EntryCard calculation={calculation} />
          <ResultCard
            mode={mode}
            appraisal={appraisal}
            arePercentagesValid={arePercentagesValid}
          />
          <AdjustCard fields={percentageFields} appraisal={appraisal} />
          <Button
            variant="secondary"
            icon="plus"
            label={t('addToPortfolio')}
            isDisabled={!prefill}
            onPress={() => navigation.navigate('HoldingEditor', {prefill})}
          />
        </View>
        <KaratTable />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({cards: {gap: SPACING.md}});
