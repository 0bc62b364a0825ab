import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {defineStyles, SPACING} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export const HEADER_HEIGHT = 56;

interface ScreenProps {
  title: string;
  /**
   * A `tab` has a large title and ends at the tab bar. A `detail` has a back
   * button, a `modal` has a close button, and both end above the home bar.
   */
  kind: 'tab' | 'detail' | 'modal';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({title, kind, actions, children}: ScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.header, !isTab && styles.stackHeader]}>
        {!isTab && (
          <IconButton
            icon={kind === 'modal' ? 'close' : 'arrow-left'}
            label={t(kind === 'modal' ? 'close' : 'back')}
            color="text"
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  stackHeader: {paddingLeft: SPACING.xs},
  title: {flex: 1},
}));
