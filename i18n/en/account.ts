export const account = {
  devices: {
    intro: 'These devices are logged in to your account.',
    current: 'This device',
    unnamed: 'Unknown device',
    lastActive: 'Last active: {{when}}',
    logOutOthers: 'Log out of other devices',
    title: 'Log out everywhere else?',
    message: 'Those devices will need your password again. This one stays logged in.',
    done: 'The other devices are logged out',
  },
  contact: {
    intro: 'Ask a question or tell us about a problem. Support will reply to {{email}}.',
    message: 'Message',
    send: 'Send to support',
    sent: 'Your message was sent',
  },
  deletion: {
    warning: 'This can’t be undone',
    ofOwner:
      'Your account and the shops you own are deleted, with their drafts, posts, surveys and settings. Your Google listing and published replies stay on Google.',
    ofOthers:
      'Your account and its access are deleted. The shops you worked on, and what you published for them, stay.',
    retype: 'Retype your e-mail',
    submit: 'Delete my account',
    shops: {
      title_one: 'Delete your shop too?',
      title_other: 'Delete your {{count}} shops too?',
      message: 'All the data goes, for staff and agencies too.',
      confirm: 'Delete everything',
    },
    done: 'Your account was deleted',
  },
};
