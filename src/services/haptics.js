import * as Haptics from 'expo-haptics';

// Haptics only repeat what the screen shows, so a failure needs no handling.
const ignoreError = () => {};

export function createHapticsService() {
  return {
    playSuccess: () =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  };
}
