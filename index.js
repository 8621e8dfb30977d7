import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createRuntime } from './src/runtime.js';
import { createDeviceServices } from './src/services/index.js';

const { store } = createRuntime(createDeviceServices());

registerRootComponent(() => <App store={store} />);
