export const link = {
  states: {
    linked: {
      title: 'Connected to Google',
      message: 'Reviews and figures come in by themselves, and your replies and posts can go out.',
    },
    broken: {
      title: 'The Google connection is broken',
      message: 'New reviews can’t come in, and autopilot is paused until you reconnect.',
    },
    stalled: {
      title: 'Review import has stalled',
      message:
        'Nothing could be imported for over six hours, so autopilot is paused. Shopbell keeps trying; reconnecting may help.',
    },
    unlinked: {
      title: 'Not connected to Google',
      message: 'Connect to receive reviews, and to publish replies and posts.',
    },
  },
  askTheOwner: 'New reviews aren’t coming in. Ask the shop’s owner to reconnect to Google.',
  connect: 'Connect',
  reconnect: 'Reconnect',
  keepsSettings:
    'Connecting again keeps your settings and drafts, and catches up on missed reviews.',
  unlink: {
    action: 'Disconnect from Google',
    title: 'Disconnect from Google?',
    message:
      'Review import, autopilot and scheduled posts stop. Review texts disappear from Shopbell after 30 days, until you connect again. Whatever is published stays on Google.',
    confirm: 'Disconnect',
    done: 'Disconnected',
  },
};
