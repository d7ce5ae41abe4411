export const setup = {
  progress: 'Step {{number}} of {{total}}',
  language: {
    title: 'Your language',
    intro:
      'The app, its e-mails and the AI’s translations use this language. Replies follow each review’s own.',
  },
  shop: {
    title: 'About your shop',
    intro: 'Replies and figures are fitted to these. You can change them later.',
  },
  connect: {
    title: 'Connect to Google',
    intro: 'Sign in with the Google account that manages your Business Profile.',
    action: 'Continue with Google',
    failed: 'The shop wasn’t connected',
    failures: {
      denied: 'Access wasn’t granted. Try again and choose Allow.',
      expired: 'The sign-in took too long. Please try again.',
      failed: 'Google didn’t complete the connection. Please try again.',
    },
    reviews: {
      label: 'Reviews come to you',
      detail: 'Each new one arrives with a draft reply.',
    },
    figures: {
      label: 'See what it earns',
      detail: 'Views, routes, calls and website clicks.',
    },
    control: {
      label: 'You stay in charge',
      detail: 'Nothing is published unless you say so.',
    },
  },
  location: {
    title: 'Which one is your shop?',
    intro: 'Choose it from your Google account’s locations.',
    search: 'Search by name or address',
    action: 'Connect this location',
    startOver: 'Sign in to Google again',
    linked: 'Connected to Google',
    unverified: 'Verify this location with Google first.',
    none: 'No location found',
    noneHint: 'Your shop may belong to another Google account.',
    takeOver: {
      title: 'Move the connection here?',
      message:
        'Another shop in Shopbell is connected to this location. It will be disconnected and notified. None of its data moves.',
      confirm: 'Move the connection',
    },
  },
  keywords: {
    title: 'Pick your keywords',
    intro: 'What should people find you for? Replies weave these in where they fit.',
    later:
      'If you pick none, the AI registers a few for you. You can change them at any time under More.',
    finish: 'Finish setup',
  },
};
