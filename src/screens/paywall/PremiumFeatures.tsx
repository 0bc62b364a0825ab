import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {SPACING} from '../../theme';

const FEATURES = [
  {name: 'portfolio', icon: 'gold'},
  {name: 'whatIf', icon: 'history'},
  {name: 'calculator', icon: 'scale-balance'},
  {name: 'analysis', icon: 'chart-bar'},
] as const;

export function PremiumFeatures() {
  const {t} = useTranslation('premium');

  return (
    <View style={styles.list}>
      {FEATURES.map(({name, icon}) => (
        <View key={name} accessible style={styles.row}>
          <IconBadge name={icon} />
          <View style={styles.texts}>
            <AppText weight="semibold">{t(`features.${name}.title`)}</AppText>
            <AppText variant="label" color="secondary">
              {t(`features.${name}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
