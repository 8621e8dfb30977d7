import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/index.js';
import { useScreenSize } from '../../theme/index.js';
import { Illustration } from './Illustration.js';

export function Slide({ slideName, title, body, locationIcon, isActive, width }) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  return (
    <View aria-hidden={!isActive} style={styles.slide}>
      <Illustration
        slideName={slideName}
        locationIcon={locationIcon}
        width={width}
        height={Math.round(height * (isShort ? 0.42 : 0.52))}
        topInset={top}
      />
      <ScrollView contentContainerStyle={[styles.text, isShort && styles.shortText]}>
        <Text role="heading" variant="banner" size={isShort ? 28 : 42}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" size={isShort ? 15 : 17}>
          {body}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  text: { gap: 8, paddingHorizontal: 24, paddingTop: 26 },
  shortText: { gap: 6, paddingTop: 18 },
});
