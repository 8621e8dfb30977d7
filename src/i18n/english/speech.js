export default {
  fast: 'Too fast',
  slow: 'Too slow',
  onTarget: 'Back on target',
  paused: 'Paused',
  resumed: 'Resumed',
  signalLost: 'GPS signal lost',
  signalRestored: 'GPS is back',
  split: 'Kilometre {{index}}, {{duration}}',
  minutesAndSeconds: '{{minutes}} {{seconds}}',
};
