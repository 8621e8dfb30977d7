import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Dialog,
  Header,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/index.js';
import { saveGoal, selectGoal } from '../../redux/index.js';
import { DistanceInput } from './DistanceInput.js';
import { PaceBar, PaceCard } from './PacePreview.js';
import { TimeInput } from './TimeInput.js';
import { useGoalForm } from './useGoalForm.js';

// Below this height, as with the keyboard open, the pace moves from its card to the footer.
const MIN_FULL_LAYOUT_HEIGHT = 640;

export function GoalScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useGoalForm(useSelector(selectGoal));
  const scrollRef = useRef(null);
  const [isCompact, setIsCompact] = useState(false);
  const [isTimeActive, setIsTimeActive] = useState(false);
  const [saveState, setSaveState] = useState('idle');
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasChanges && saveState !== 'saved', ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (saveState === 'saved') navigation.goBack();
  }, [saveState, navigation]);

  async function submitGoal() {
    Keyboard.dismiss();
    setSaveState('saving');
    setSaveState((await dispatch(saveGoal(form.goal))) ? 'saved' : 'idle');
  }

  // The time fields are the last content of the compact layout.
  function revealTimeFields() {
    if (isCompact && isTimeActive) scrollRef.current.scrollToEnd();
  }

  const saveButton = (
    <Button
      label={t('goal.save')}
      disabled={!form.goal}
      isBusy={saveState !== 'idle'}
      onPress={submitGoal}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)
        }
      >
        <Header title={t('goal.title')} />
        <ScreenBody
          hasFooter
          ref={scrollRef}
          onLayout={revealTimeFields}
          onContentSizeChange={revealTimeFields}
        >
          <DistanceInput
            value={form.distance}
            error={form.distanceError}
            onChange={form.setDistance}
            onFocus={() => setIsTimeActive(false)}
          />
          <TimeInput
            fields={form.timeFields}
            setFields={form.setTimeFields}
            distanceKm={form.distanceKm}
            error={form.timeError}
            onFocus={() => setIsTimeActive(true)}
          />
          {!isCompact && <PaceCard paceSecPerKm={form.paceSecPerKm} paceError={form.paceError} />}
        </ScreenBody>
        <ScreenFooter>
          {isCompact ? (
            <PaceBar paceSecPerKm={form.paceSecPerKm} paceError={form.paceError}>
              {saveButton}
            </PaceBar>
          ) : (
            saveButton
          )}
        </ScreenFooter>
      </Screen>
      {blockedAction && (
        <Dialog
          title={t('goal.unsaved.title')}
          body={t('goal.unsaved.body')}
          actions={[
            { label: t('goal.unsaved.leave'), onPress: () => navigation.dispatch(blockedAction) },
          ]}
          dismissLabel={t('goal.unsaved.stay')}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
