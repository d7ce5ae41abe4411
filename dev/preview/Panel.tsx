import { Arrivals } from './Arrivals';
import { Logins } from './Logins';
import { Mailbox } from './Mailbox';
import { Tray } from './Tray';

/** Beside the phone: what to try, and what comes back. */
export function Panel() {
  return (
    <>
      <div>
        <h1>Shopbell preview</h1>
        <p>
          The app and the server are real. Google and the AI are stand-ins, so nothing is published
          and AI text is put together from set phrases.
        </p>
        <Logins />
        <Arrivals />
      </div>
      <div>
        <Tray />
        <Mailbox />
      </div>
    </>
  );
}
