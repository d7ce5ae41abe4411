import type * as phone from '../../../../../services/native/photos';

// A browser asks for no permission. Set this key in sessionStorage to see what a refusal looks like.
const DENIED = 'photos-denied';

export const photos: typeof phone.photos = {
  pick: () =>
    new Promise(resolve => {
      if (sessionStorage.getItem(DENIED)) return resolve('denied');
      const chooser = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      chooser.addEventListener('change', () => resolve(chooser.files?.[0] ?? 'cancelled'));
      chooser.addEventListener('cancel', () => resolve('cancelled'));
      chooser.click();
    }),

  openPermissions: () => Promise.resolve(sessionStorage.removeItem(DENIED)),
};
