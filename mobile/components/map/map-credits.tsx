import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';

/** The logo and the three links that Mapbox's terms ask for. The logo is from mapbox-gl 1.13 (BSD-3-Clause). */
export function MapboxCredits(): ReactElement {
  const t = useText();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t(map.improve), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <View style={styles.credits}>
      <Image aria-label="Mapbox" source={require('../../assets/mapbox-logo.png')} style={styles.logo} />
      {links.map(({ label, url }) => (
        <Tap
          key={url}
          role="link"
          aria-label={label}
          style={styles.link}
          onPress={() => void openURL(url).catch(console.warn)}
        >
          <Text variant="detail" color="primary">
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  logo: { width: 88, height: 23 },
  link: { minHeight: SIZE.touch, justifyContent: 'center' },
});
