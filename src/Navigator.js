import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectHasLiveRun, selectIsOnboarded, subscribeToChanges } from './redux/index.js';
import {
  GoalScreen,
  HistoryScreen,
  HomeScreen,
  OnboardingScreen,
  PaywallScreen,
  PrivacyScreen,
  RunScreen,
  SettingsScreen,
  SummaryScreen,
  TermsScreen,
} from './screens/index.js';

const Stack = createStackNavigator();

// A UI that restarts while the recorder is alive opens the live run without a prompt.
const getInitialState = (state) =>
  selectHasLiveRun(state) ? { index: 1, routes: [{ name: 'Home' }, { name: 'Run' }] } : undefined;

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function Navigator() {
  const dispatch = useDispatch();
  const store = useStore();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useSelector(selectIsOnboarded);
  const [initialState] = useState(() => getInitialState(store.getState()));

  useEffect(() => dispatch(subscribeToChanges()), [dispatch]);

  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="Run" component={RunScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
