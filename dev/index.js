import { registerRootComponent } from 'expo';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../App.js';
import { createDevRuntime } from './devRuntime.js';
import { DevPanel } from './panel/DevPanel.js';

const runtime = createDevRuntime();

function DevRoot() {
  const [mountIndex, restartUi] = useReducer((index) => index + 1, 0);
  return (
    <View style={styles.frame}>
      <App key={mountIndex} store={runtime.store} />
      <DevPanel runtime={runtime} restartUi={restartUi} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the preview as wide as the largest phone in a desktop window.
  frame: { flex: 1, width: '100%', maxWidth: 440, marginHorizontal: 'auto', overflow: 'hidden' },
});

registerRootComponent(DevRoot);
