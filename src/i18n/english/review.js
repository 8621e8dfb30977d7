export const summary = {
  title: 'Run',
  movingTime: 'Moving time',
  averagePace: 'Avg pace',
  splits: 'Splits',
  goalPace: 'Goal {{pace}} /km',
  splitInWords: 'Kilometre {{index}}, {{time}}, {{gap}}',
  partialSplitInWords: 'Last {{distance}}, {{time}}, {{gap}}',
  decisiveInWords: '{{split}}, decided the run',
  footnote: 'Plus {{distanceM}} m in {{time}}',
  noSplits: 'This run was too short for a split.',
  share: 'Share',
  shareTitle: 'Share your run',
  shareTime: 'Time',
  deleteRun: 'Delete run',
  deleteTitle: 'Delete this run?',
  deleteBody:
    "Your {{distance}} km run on {{date}} will be gone, with its splits and recap. This can't be undone.",
  locked: {
    title: 'This run is in Pro',
    body: "The free plan shows your five latest runs. This one's safe on your phone.",
    action: 'See Pro',
  },
  missing: {
    title: "Couldn't open this run",
    body: "Your runs didn't load. Nothing has been deleted.",
    action: 'Try again',
  },
};

export const recap = {
  label: 'AI recap',
  prompt: 'What decided this run?',
  action: 'Recap',
  remaining_one: '{{count}} free recap left',
  remaining_other: '{{count}} free recaps left',
  noneLeft: 'No free recaps left',
  pro: 'Unlimited with Pro',
  disclosure:
    'Sends your splits, goal pace, recent run totals and a random ID to our AI service. Never your location.',
  loading: 'Reading your splits',
  loadingDetail: 'This takes a few seconds',
  failed: 'Recap needs a connection',
  failedDetail: 'Nothing was used up',
  retry: 'Retry',
  headline: 'Kilometre {{index}} decided it',
  advice: 'Next time',
};

export const history = {
  title: 'History',
  emptyTitle: 'No runs yet',
  emptyBody: 'Every run you finish appears here, with its pace and splits.',
  emptyAction: 'Go for a run',
  locked_one: '{{count}} older run — Pro',
  locked_other: '{{count}} older runs — Pro',
  lockedDetail_one: "It's safe on this phone",
  lockedDetail_other: "They're safe on this phone",
};
