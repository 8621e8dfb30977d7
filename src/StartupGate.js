import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadApp } from './redux/index.js';
import { FailureScreen } from './screens/index.js';
import { FONT_ASSETS } from './theme/index.js';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts and stored data are loaded, then renders `children`. */
export function StartupGate({ children }) {
  const dispatch = useDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [status, setStatus] = useState('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(loadApp()).then(
      () => setStatus('ready'),
      (error) => {
        console.warn(`loadApp failed: ${error.message}`);
        setStatus('failed');
      },
    );
  }, [dispatch, attemptIndex]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (status === 'ready') return children;
  return <FailureScreen cause="database" onRetry={() => setAttemptIndex(attemptIndex + 1)} />;
}
