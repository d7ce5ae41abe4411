export const notifications = {
  title: 'Notifications',
  bellWithNew: 'Notifications, {{unseen}} new',
  new: 'New',
  channel: 'Reviews and shop news',
  shopClosed: 'You no longer have access to that shop.',
  empty: {
    title: 'All quiet',
    message:
      'New reviews and anything that needs you appear here from 9 AM to 9 PM. What happens at night waits for the morning.',
  },
  blocked: {
    message: 'Notifications are off on this phone, so you’ll see them only here.',
    openSettings: 'Open Settings',
  },
};
