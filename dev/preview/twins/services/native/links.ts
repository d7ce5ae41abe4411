import type * as phone from '../../../../../services/native/links';

export const links: typeof phone.links = {
  open: url => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  openAndReturn: url => Promise.resolve(location.assign(url)),
  onArrival(listener) {
    listener(location.href);
    // A link arrives once, and not again on every reload.
    history.replaceState(null, '', location.pathname);
  },
};
