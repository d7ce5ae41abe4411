export const media = {
  denied: 'Shopbell isn’t allowed to see your photos. You can allow it in Settings.',
  unreadable: 'That picture couldn’t be opened. Try another.',
  openSettings: 'Open Settings',
};
