import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content, for as long as a screen with a dark top edge has focus. */
export function HeroStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
