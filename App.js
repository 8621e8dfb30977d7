import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { Toast } from './src/components/index.js';
import { i18n } from './src/i18n/index.js';
import { Navigator } from './src/Navigator.js';
import { FailureScreen } from './src/screens/index.js';
import { StartupGate } from './src/StartupGate.js';
import { darkTheme, lightTheme } from './src/theme/index.js';

const renderFailure = ({ resetErrorBoundary }) => (
  <FailureScreen cause="render" onRetry={() => resetErrorBoundary()} />
);

export function App({ store }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ReduxProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              <ErrorBoundary fallbackRender={renderFailure} onError={() => SplashScreen.hide()}>
                <StartupGate>
                  <Navigator />
                  <Toast />
                </StartupGate>
              </ErrorBoundary>
            </PaperProvider>
          </I18nextProvider>
        </ReduxProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
