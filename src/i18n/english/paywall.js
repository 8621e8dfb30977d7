export const paywall = {
  label: 'Hushpace Pro',
  title: 'Learn from every run',
  recaps: 'Unlimited AI recaps',
  history: 'Your full run history',
  planNames: { year: 'Annual', month: 'Monthly' },
  periods: { year: 'a year', month: 'a month' },
  trial: '{{days}} days free',
  alwaysFree: 'Pacing, auto-pause and splits are always free.',
  loading: 'Loading plans',
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe',
  purchasing: 'Waiting for the store',
  trialTerms:
    'Then {{price}} {{period}}. Renews automatically until you cancel in your store account.',
  terms: '{{price}} {{period}}. Renews automatically until you cancel in your store account.',
  restore: 'Restore',
  notices: {
    pending: {
      title: 'Purchase pending',
      body: 'Pro unlocks by itself once the store confirms your payment.',
    },
    error: {
      title: "The purchase didn't go through",
      body: 'Try again, or use Restore if you were charged.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      body: 'This store account has no active Pro subscription.',
    },
    storeUnavailable: {
      title: 'Store unavailable',
      body: 'Check your connection and try again.',
    },
  },
};
