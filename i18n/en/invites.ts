export const invites = {
  waiting: 'You’re invited',
  haveOne: 'I have an invitation',
  join: {
    title: 'Accept your invitation',
    intro:
      'Enter the address that was invited and the code from the e-mail, then choose a password.',
    hasAccount: 'Already have an account? Just log in, and the invitation will be waiting.',
    submit: 'Accept and log in',
  },
  offers: {
    staff: 'You’re invited to join the staff of {{name}}',
    owner: 'You’re invited to be the owner of {{name}}',
    agency: 'You’re invited to join the agency {{name}}',
  },
  terms: {
    owner: 'The agency that set it up can also work in it.',
    agency: 'This account will manage the agency’s shops instead of its own.',
  },
  accept: 'Accept',
  accepted: 'You’ve joined {{name}}',
  decline: {
    action: 'Decline',
    title: 'Decline this invitation?',
    message: 'To join {{name}} later, you’ll need a new one.',
    done: 'Invitation declined',
  },
  states: {
    sent: 'Invited',
    unsent: 'E-mail not sent',
    expired: 'Invitation expired',
  },
  resend: 'Resend',
  sent: 'Invitation sent',
  notSent: 'The invitation is saved, but its e-mail wasn’t sent. You can resend it.',
};
