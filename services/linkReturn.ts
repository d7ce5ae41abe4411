import { linkFailures, type LinkReturn } from '@shopbell/shared/api/link';
import { links } from './native/links';
import { createStore } from './store';
import { leaveForms } from './unsavedForms';

/** What the browser brought back from Google's consent screen, until setup has dealt with it. */
export const linkReturn = createStore<LinkReturn | null>(null);

export function watchLinkReturns(): void {
  links.onArrival(url => {
    const query = new URL(url).searchParams;
    const ticket = query.get('ticket') ?? undefined;
    const failure = linkFailures.find(known => known === query.get('failure'));
    const shopId = query.get('shopId') ?? undefined;
    if (ticket || failure) leaveForms(() => linkReturn.set({ shopId, ticket, failure }));
  });
}
