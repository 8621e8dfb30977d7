import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconLabel, useFinishRun } from '../../components/index.js';
import {
  canTrack,
  selectAnsweredLocationStatus,
  selectSettings,
  startTracking,
} from '../../redux/index.js';
import { LocationDialog } from './LocationNotices.js';

function VoiceHint() {
  const { t } = useTranslation();
  const { voiceOn } = useSelector(selectSettings);
  return (
    <IconLabel
      icon={voiceOn ? 'headphones' : 'volume-off'}
      variant="caption"
      color="onSurfaceVariant"
      style={styles.hint}
    >
      {t(voiceOn ? 'home.hint' : 'home.voiceOffHint')}
    </IconLabel>
  );
}

/** Start, or Resume and Finish when `interruptedRun` is set. */
export function HomeActions({ interruptedRun }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const locationStatus = useSelector(selectAnsweredLocationStatus);
  const { requestFinish, discardDialog } = useFinishRun();
  const [startState, setStartState] = useState('idle');

  async function startRun() {
    setStartState('pending');
    const result = await dispatch(startTracking());
    setStartState(result === 'blocked' ? 'blocked' : 'idle');
    if (result === 'started') navigation.navigate('Run');
  }

  const startProps = {
    size: 'large',
    icon: 'play',
    isBusy: startState === 'pending',
    onPress: startRun,
  };
  return (
    <>
      {interruptedRun ? (
        <View style={styles.row}>
          <Button {...startProps} label={t('home.unfinished.resume')} style={styles.rowButton} />
          <Button
            variant="tonal"
            size="large"
            icon="stop"
            label={t('home.unfinished.finish')}
            onPress={() => requestFinish(interruptedRun.distanceM)}
            style={styles.rowButton}
          />
        </View>
      ) : (
        <>
          <VoiceHint />
          <Button {...startProps} label={t('home.start')} />
        </>
      )}
      {startState === 'blocked' && !canTrack(locationStatus) && (
        <LocationDialog status={locationStatus} onDismiss={() => setStartState('idle')} />
      )}
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center' },
  row: { flexDirection: 'row', gap: 12 },
  rowButton: { flexGrow: 1, gap: 4, paddingHorizontal: 6 },
});
