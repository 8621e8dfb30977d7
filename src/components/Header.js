import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** `children` are the trailing actions. The root screen's header has no back button. */
export function Header({ title, isRoot, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        variant={isRoot ? 'headline' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, height: 60, paddingHorizontal: 8 },
  rootHeader: { paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
