export const common = {
  appName: 'Hushpace',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  openSettings: 'Open settings',
  retry: 'Try again',
};

export const units = {
  km: 'km',
  perKm: '/km',
  distance: '{{distance}} km',
  pace: '{{pace}} /km',
  shortSeconds: '{{seconds}} s',
  distanceInWords: '{{distance}} kilometres',
  paceInWords: '{{duration}} per kilometre',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  seconds_one: '{{count}} second',
  seconds_other: '{{count}} seconds',
  unknown: 'not known yet',
};

// Luxon format tokens.
export const dateFormats = {
  day: 'ccc d LLL',
  dayWithTime24: 'ccc d LLL, HH:mm',
  dayWithTime12: 'ccc d LLL, h:mm a',
  full: 'cccc d LLLL yyyy',
  month: 'LLLL yyyy',
  fileName: 'yyyy-LL-dd',
};

export const result = {
  gap: { ahead: '{{time}} ahead', behind: '{{time}} behind', onGoal: 'On goal' },
  complete: { ahead: '{{time}} ahead of goal', behind: '{{time}} behind goal', onGoal: 'On goal' },
  short: '{{gap}} at {{distance}} of {{goalDistance}} km',
};

export const toasts = {
  deleteFailed: "Couldn't delete that. Please try again.",
  finishFailed: "Couldn't save your run. Free up some storage, then finish again.",
  goalSaveFailed: "Couldn't save your goal. Free up some storage and try again.",
  historyLoadFailed: "Couldn't load your runs. They're still on this phone.",
  locationFailed: "Couldn't check location access. Please try again.",
  nothingToRestore: 'Nothing to restore on this store account.',
  restored: 'Pro restored. Welcome back.',
  purchased: "You're on Pro. Enjoy every run.",
  settingsFailed: "Couldn't open settings. Find Hushpace in your phone's Settings app.",
  shareFailed: "Couldn't make the image. Please try again.",
  speechFailed: "The voice didn't play. Check your phone's text-to-speech settings.",
  startFailed: "Couldn't start tracking. Check location and free storage, then try again.",
  storeUnavailable: 'Store unavailable. Check your connection and try again.',
};

export const failure = {
  database: {
    title: "Couldn't open your runs",
    body: 'Nothing has been deleted. If trying again does not help, free up some storage or update Hushpace.',
  },
  render: {
    title: 'Something went wrong',
    body: 'Your runs are safe, and a run in progress keeps recording.',
  },
};

export const locationAccess = {
  denied: {
    title: 'Location is off for Hushpace',
    body: 'Your pace comes from GPS. Allow location in settings to start a run.',
  },
  approximate: {
    title: 'Precise location is off',
    body: "Approximate location can't measure pace. Turn on precise location in settings.",
  },
  servicesOff: {
    title: 'Location services are off',
    body: "Your phone's location is switched off for every app. Turn it on to start a run.",
  },
  foregroundOnly: {
    title: 'Locking the screen can stop tracking',
    body: 'Allow location all the time to run with your phone in a pocket.',
  },
  notNow: 'Not now',
};
