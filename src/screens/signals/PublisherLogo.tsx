import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useServices} from '../../context/ServicesContext';
import {AVATAR_COLORS, defineStyles, RADIUS} from '../../theme';

const LOGO_SIZE = 40;

function getInitials(publisher: string): string {
  const capitals = publisher.match(/^.|[A-Z]/g) ?? [];
  return capitals.slice(0, 2).join('').toUpperCase();
}

function getAvatarColor(publisher: string): string {
  const codeSum = [...publisher].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

interface PublisherLogoProps {
  publisher: string;
  /** Relative to the API's address, so that no logo comes from another host. */
  logoPath: string;
}

/** Shows initials until, and unless, the logo loads. */
export function PublisherLogo({publisher, logoPath}: PublisherLogoProps) {
  const styles = useStyles();
  const uri = `${useServices().http.defaults.baseURL}${logoPath}`;
  // The list recycles rows, so the state names the logo that it refers to.
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = loadedUri === uri;

  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        !isLoaded && {backgroundColor: getAvatarColor(publisher)},
      ]}>
      {!isLoaded && (
        <AppText
          variant="label"
          weight="bold"
          color="onAvatar"
          allowFontScaling={false}>
          {getInitials(publisher)}
        </AppText>
      )}
      <Image
        key={uri}
        source={{uri}}
        resizeMode="contain"
        onLoad={() => setLoadedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    // Site icons are drawn for a white page.
    backgroundColor: colors.onAvatar,
  },
}));
