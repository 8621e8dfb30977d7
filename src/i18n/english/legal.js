export const privacy = {
  title: 'Privacy',
  sections: [
    {
      icon: 'cellphone-lock',
      title: 'Your runs stay on this phone',
      body: 'There is no account, advertising or analytics. Location is used only during a run, and your route never leaves your phone.',
    },
    {
      icon: 'cloud-off-outline',
      title: 'No cloud backup',
      body: 'Runs are left out of iCloud and Google backups, so deleting the app deletes them. Android can still copy them in a direct phone-to-phone transfer.',
    },
    {
      icon: 'creation',
      title: 'What a recap sends',
      body: "When you tap Recap, the run's splits and goal pace, the totals of up to five earlier runs and a random ID go to our server, which asks an AI model to explain the figures. No coordinates or dates are sent. Our server stores no runs, and uses the ID and your network address only to limit requests.",
    },
    {
      icon: 'credit-card-outline',
      title: 'Purchases',
      body: 'The App Store or Google Play handles payment. Hushpace learns only whether Pro is active.',
    },
    {
      icon: 'trash-can-outline',
      title: 'Deleting',
      body: '"Delete all data" in Settings erases every run, goal and setting, and replaces the random ID.',
    },
  ],
};

export const terms = {
  title: 'Terms',
  sections: [
    {
      icon: 'autorenew',
      title: 'Pro renews automatically',
      body: 'Pro is billed monthly or annually to your App Store or Google Play account, at the price shown when you subscribe. It renews unless you cancel at least 24 hours before the period ends.',
    },
    {
      icon: 'gift-outline',
      title: 'Free trial',
      body: 'New subscribers may get a free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
    },
    {
      icon: 'close-circle-outline',
      title: 'Cancelling',
      body: 'Cancel under Subscriptions in your store account, where refunds are handled too. Pro lasts to the end of the period you paid for, and your older runs stay on this phone.',
    },
    {
      icon: 'run',
      title: 'Run safely',
      body: 'GPS accuracy varies, and AI recaps can be wrong. Hushpace is not medical advice. Stay aware of traffic and of how you feel.',
    },
  ],
};
