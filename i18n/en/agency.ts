export const agency = {
  "tabs": {
    "Shops": "Shops",
    "SubAgencies": "Sub-agencies",
    "Users": "Agency users",
    "Skin": "Skin"
  },
  "account": "Account",
  "console": "Agency console",
  "proxy": {
    "start": "Proxy login",
    "actingAs": "Acting as",
    "end": "End proxy",
    "ended": "The proxy login has ended",
    "notSaved": "Not saved yet",
    "unsynced": {
      "title": "Lose unsaved drafts?",
      "message": "Some edits haven’t reached the server. Nothing of this shop stays on the phone once the proxy ends.",
      "confirm": "Discard and end"
    }
  },
  "contact": {
    "awaiting": "Awaiting confirmation: {{email}}",
    "inviteHint": "We e-mail an invitation to this address.",
    "changeHint": "They log in with {{email}}. It changes only once they confirm in the app.",
    "invite": "Send invitation",
    "addAndInvite": "Add and invite",
    "ask": "Ask to confirm",
    "confirmationAsked": "We asked them to confirm the change",
    "unchanged": "The address stays as it is"
  },
  "shops": {
    "add": "Add a shop",
    "edit": "Edit shop",
    "emptyTitle": "No shops yet",
    "emptyMessage": "Add a client’s shop and invite its owner.",
    "linkStates": {
      "linked": "Linked",
      "unlinked": "Not linked",
      "broken": "Link broken",
      "stalled": "Import stalled"
    },
    "unanswered": "{{number}} unanswered",
    "owner": "Owner",
    "staff": "Staff",
    "editOwner": "Edit owner",
    "ownerEmail": "Owner’s e-mail",
    "noOwner": "No owner yet",
    "removeOwned": "Your agency loses access. The owner keeps the shop and all its data.",
    "removeOwnerless": "No owner has joined, so the shop and its data in Shopbell are deleted for good. What is on Google stays."
  },
  "subAgencies": {
    "add": "Add a sub-agency",
    "edit": "Edit sub-agency",
    "emptyTitle": "No sub-agencies yet",
    "emptyMessage": "A sub-agency looks after its own shops, which you can see too.",
    "name": "Name",
    "firstUser": "First user’s e-mail",
    "invite": "Invite first user",
    "readdress": "Change address",
    "shopCount_one": "{{count}} shop",
    "shopCount_other": "{{count}} shops",
    "userCount_one": "{{count}} user",
    "userCount_other": "{{count}} users",
    "removeMessage": "Its shops move to your agency. Its users lose access at once, and its skin and its own sub-agencies are removed."
  },
  "users": {
    "add": "Invite a user",
    "edit": "Edit user",
    "you": "You",
    "removeInvited": "Their invitation will stop working.",
    "removeJoined": "They lose access to this agency and its shops at once."
  },
  "removal": {
    "action": "Remove",
    "title": "Remove {{name}}?",
    "done": "Removed"
  },
  "addressChange": {
    "title": "Change your e-mail address?",
    "message": "{{agencyName}} asks to change your login to {{email}}. Agree only if that mailbox is yours.",
    "confirm": "Change my address",
    "enterCode": "Enter the code",
    "decline": "Keep my address",
    "codeHint": "We sent it to {{email}}.",
    "changed": "Your address was changed"
  }
};
