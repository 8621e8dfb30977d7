import { registerRootComponent } from 'expo';
import { useReducer } from 'react';
import { App } from '../App.js';
import { createDevRuntime } from './devRuntime.js';
import { DevPanel } from './panel/DevPanel.js';

const runtime = createDevRuntime();

function DevRoot() {
  const [mountIndex, restartUi] = useReducer((index) => index + 1, 0);
  return (
    <>
      <App key={mountIndex} store={runtime.store} />
      <DevPanel runtime={runtime} restartUi={restartUi} />
    </>
  );
}

registerRootComponent(DevRoot);
