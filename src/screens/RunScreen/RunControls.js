import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, useFinishRun } from '../../components/index.js';
import { pauseRun, resumeRun } from '../../redux/index.js';
import { FinishButton } from './FinishButton.js';

export function RunControls({ run, onFinishTap }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestFinish, cancelRun, discardDialog } = useFinishRun();
  if (run.status === 'waiting') {
    return (
      <Button variant="heroOutline" size="large" label={t('common.cancel')} onPress={cancelRun} />
    );
  }
  const isPaused = run.status === 'paused' || run.status === 'auto_paused';
  return (
    <View style={styles.row}>
      <Button
        variant="hero"
        size="large"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'run.resume' : 'run.pause')}
        onPress={() => dispatch(isPaused ? resumeRun() : pauseRun())}
        style={styles.pauseButton}
      />
      <FinishButton onFinish={() => requestFinish(run.distanceM)} onShortPress={onFinishTap} />
      {discardDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  pauseButton: { minWidth: '46%', gap: 4, paddingHorizontal: 8 },
});
