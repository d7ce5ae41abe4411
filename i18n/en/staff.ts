export const staff = {
  invite: 'Invite staff',
  sendInvite: 'Send invitation',
  tapToEdit: 'Tap someone to change their shops or permissions.',
  edit: 'Shops and permissions',
  addressHint: 'They get access once they accept.',
  empty: {
    title: 'No staff yet',
    message: 'Invite someone to help with reviews, posts or the menu. You choose what they can do.',
  },
  addShop: 'Add another shop',
  dropShop: 'Leave out {{name}}',
  pendingAt: '{{name}} ({{state}})',
  alsoAt: 'Also at {{shops}}',
  remove: {
    action: 'Remove',
    title: 'Remove from the staff?',
    message: '{{email}} will no longer be able to open {{shop}}.',
    done: 'Removed from the staff',
  },
  permissions: {
    reviews: {
      name: 'Reviews',
      detail: 'Read reviews and send replies',
    },
    posts: {
      name: 'Posts',
      detail: 'Write and publish posts',
    },
    shopInfo: {
      menu: {
        name: 'Menu',
        detail: 'Add and change items',
      },
    },
    analytics: {
      name: 'Analytics',
      detail: 'See figures and estimated sales',
    },
  },
};
