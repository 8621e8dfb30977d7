import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Header, Screen, ScreenBody, Text } from '../../components/index.js';
import { getAppVersion } from '../../redux/index.js';
import { CoachingSection } from './CoachingSection.js';
import { DataSection } from './DataSection.js';
import { ProSection } from './ProSection.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [version] = useState(() => dispatch(getAppVersion()));
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenBody>
        <CoachingSection />
        <ProSection />
        <DataSection />
        <Text variant="caption" color="onSurfaceVariant" style={styles.version}>
          {t('settings.version', { version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
