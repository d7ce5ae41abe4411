import type { FakeLocation } from './directory';
import type { FakeGoogle } from './fake-google';

/** One file's share of what the stand-in's controls can set and read about a location. */
export interface StatePart<Changes = object> {
  /** `changes` is the control's whole body. `creating` is true before the location is first linked. */
  write(
    location: FakeLocation,
    changes: Changes,
    context: { google: FakeGoogle; creating: boolean },
  ): void;
  read?(location: FakeLocation): object;
}
