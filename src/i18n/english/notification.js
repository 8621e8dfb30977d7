export const notification = {
  title: 'Run in progress',
  body: 'Hushpace is tracking your pace. Tap to open your run.',
};
