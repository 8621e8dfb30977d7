export const onboarding = {
  pacing: {
    title: "Silence means you're\u00A0on\u00A0pace",
    body: "Hushpace speaks when you drift, when you're back, and at each kilometre. The rest of the run is yours.",
  },
  headphones: {
    title: 'Best with headphones',
    body: 'Pocket your phone and play what you like. Your music dips for a cue and comes straight back.',
  },
  location: {
    title: 'Your pace comes from\u00A0GPS',
    body: 'Hushpace uses your location in the background to coach you with the screen locked, and only during a run. Allow it while using the app, then all the time.',
  },
  granted: {
    title: "You're ready to run",
    body: 'Hushpace uses your location only during a run. Next, pick a distance and a finish time.',
  },
  sampleSplit: 'Kilometre 3',
  samplePrivacy: 'Stays on your phone',
  next: 'Next',
  requestLocation: 'Set up location',
  continue: 'Continue',
  progress: 'Step {{step}} of {{stepCount}}',
};

export const home = {
  history: 'History',
  settings: 'Settings',
  goalLabel: 'Your goal',
  edit: 'Edit',
  editGoal: 'Edit goal',
  distance: 'Distance',
  targetTime: 'Target time',
  noGoalTitle: 'Set a goal to start',
  noGoalBody: 'Pick a distance and a finish time. Hushpace works out the pace.',
  setGoal: 'Set a goal',
  start: 'Start',
  hint: "Silence means you're on pace",
  voiceOffHint: "Voice cues are off. You won't hear when you drift",
  lastRun: 'Last run · {{date}}',
  firstRun: {
    title: 'Your first run',
    pocket: 'Press Start and pocket your phone',
    cues: 'Hear a cue only when you drift',
    splits: 'Get your split at every kilometre',
  },
  unfinished: {
    label: 'Interrupted · {{date}}',
    title: 'Resume or finish unfinished run',
    body: "It's saved up to the moment it stopped. The time since then won't count.",
    resume: 'Resume',
    finish: 'Finish',
  },
};

export const goal = {
  title: 'Goal',
  distance: 'Distance',
  presetChips: { fiveK: '5K', tenK: '10K', half: 'Half', marathon: 'Marathon' },
  presetNames: { fiveK: '5K', tenK: '10K', half: 'Half marathon', marathon: 'Marathon' },
  otherDistance: 'Other distance',
  otherDistanceLabel: 'Other distance in kilometres',
  targetTime: 'Target time',
  timeFields: { hours: 'hours', minutes: 'minutes', seconds: 'seconds' },
  targetPace: 'Target pace',
  incomplete: 'Pick a distance and a time',
  save: 'Save',
  errors: {
    distanceFormat: 'Enter the distance as a number, like 10.5',
    distanceRange: 'Distance must be from {{minKm}} to {{maxKm}} km',
    timeFormat: 'Use whole numbers for hours, minutes and seconds',
    timeZero: 'Time must be more than zero',
    paceTooFast: "That pace isn't humanly runnable",
    paceTooSlow: 'Too slow to track as a run',
  },
  unsaved: {
    title: 'Leave without saving?',
    body: 'Your changes to the goal will be lost.',
    leave: 'Leave',
    stay: 'Keep editing',
  },
};
