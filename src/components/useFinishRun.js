import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { discardRun, finishRun, MIN_RUN_DISTANCE_M } from '../redux/index.js';
import { Dialog } from './Dialog.js';

/**
 * Ends the active run, from the Run screen or from Home. `requestFinish` asks before it saves a
 * very short run; the caller renders `discardDialog`.
 */
export function useFinishRun() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  async function saveRun() {
    setIsPromptVisible(false);
    const runId = await dispatch(finishRun());
    if (!runId) return;
    navigation.popTo('Home');
    navigation.navigate('Summary', { runId });
  }

  async function cancelRun() {
    setIsPromptVisible(false);
    if (await dispatch(discardRun())) navigation.popTo('Home');
  }

  const requestFinish = (distanceM) =>
    distanceM < MIN_RUN_DISTANCE_M ? setIsPromptVisible(true) : saveRun();

  const discardDialog = isPromptVisible && (
    <Dialog
      title={t('run.discard.title')}
      body={t('run.discard.body', { distanceM: MIN_RUN_DISTANCE_M })}
      actions={[
        { label: t('run.discard.confirm'), variant: 'danger', onPress: cancelRun },
        { label: t('run.discard.save'), variant: 'tonal', onPress: saveRun },
      ]}
      dismissLabel={t('common.cancel')}
      onDismiss={() => setIsPromptVisible(false)}
    />
  );

  return { requestFinish, cancelRun, discardDialog };
}
