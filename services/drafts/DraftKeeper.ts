import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { draftErrors, type DraftEditInput, type ReplyDraft } from '@shopbell/shared/api/drafts';
import { isBlank } from '@shopbell/shared/text';
import type { CallFailure } from '../callFailure';
import { createStore } from '../store';

const TYPING_PAUSE = 700;

type Wording = Pick<ReplyDraft, 'text' | 'lang'>;

/** What the server does not have yet. It is on the device for as long as it exists. */
interface Edit extends Wording {
  baseVersion: number;
  /** A save that may have arrived. It is repeated first, so that it cannot pass for a rival's. */
  unconfirmed?: Wording;
}

interface DraftState {
  /** The device has been read. */
  restored: boolean;
  stored: ReplyDraft | null;
  edit: Edit | null;
  /** Someone else's newer text. Nothing is saved until the person has chosen. */
  rival: ReplyDraft | null;
  saveFailed: boolean;
  /** What undo goes back to, newest last. */
  earlier: Wording[];
  /** Rises whenever a text from the server takes the place of the one on screen. */
  arrivals: number;
}

interface DraftPlaces {
  device: Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;
  saveOnServer: (edit: DraftEditInput) => Promise<ReplyDraft>;
}

const wordingOf = ({ text, lang }: Wording): Wording => ({ text, lang });
const isSame = (a: Wording, b: Wording) => a.text === b.text && a.lang === b.lang;

/** One review's draft: on the device at once, on the server after a pause. It outlives its screen. */
export class DraftKeeper {
  readonly state = createStore<DraftState>({
    restored: false,
    stored: null,
    edit: null,
    rival: null,
    saveFailed: false,
    earlier: [],
    arrivals: 0,
  });

  /** Saves run one after another, each from the version that the last one made. */
  private lastTurn: Promise<void>;
  private pause?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly key: string,
    private readonly places: DraftPlaces,
  ) {
    this.lastTurn = this.restore();
  }

  type(wording: Wording): void {
    const { edit, stored } = this.state.get();
    this.update({ edit: { baseVersion: stored?.version ?? 0, ...edit, ...wording } });
    if (this.pause) clearTimeout(this.pause);
    this.pause = setTimeout(() => void this.save(), TYPING_PAUSE);
  }

  /** Like typing, but it can be undone. */
  replace(wording: Wording): void {
    this.update({ earlier: this.historyBefore(wording) });
    this.type(wording);
  }

  undo(): void {
    const { earlier } = this.state.get();
    const last = earlier.at(-1);
    if (!last) return;
    this.update({ earlier: earlier.slice(0, -1) });
    this.type(last);
  }

  /** News from the server, which never replaces unsaved typing. */
  receive(draft: ReplyDraft | null): void {
    const { edit, restored } = this.state.get();
    const hasCaughtUp = edit && draft && draft.version > edit.baseVersion && isSame(draft, edit);
    if (restored && (!edit || hasCaughtUp)) this.adopt(draft);
    else this.update({ stored: draft });
  }

  /** Puts the server's draft on screen, whatever was there. It can be undone. */
  adopt(draft: ReplyDraft | null): void {
    const { edit, stored, arrivals } = this.state.get();
    this.update({
      stored: draft,
      edit: null,
      rival: null,
      saveFailed: false,
      earlier: this.historyBefore(draft),
      arrivals: (edit ?? stored)?.text === draft?.text ? arrivals : arrivals + 1,
    });
  }

  /** Settles a conflict in favour of the text on this device. */
  overrule(rival: ReplyDraft): Promise<void> {
    this.continueFrom(rival);
    return this.save();
  }

  /** Resolves once the server has the text, or the state says why it has not. */
  save(): Promise<void> {
    if (this.pause) clearTimeout(this.pause);
    this.lastTurn = this.lastTurn.then(() => this.push());
    return this.lastTurn;
  }

  private async push(): Promise<void> {
    const { edit, rival } = this.state.get();
    if (!edit || rival) return;
    const wording = edit.unconfirmed ?? wordingOf(edit);
    this.update({ edit: { ...edit, unconfirmed: wording } });
    try {
      this.continueFrom(await this.places.saveOnServer({ ...wording, version: edit.baseVersion }));
    } catch (error) {
      const failure = error as CallFailure;
      if (!failure.is(draftErrors.draft_conflict)) return this.noteFailure(failure);
      this.meet(failure.details as ReplyDraft);
    }
    return this.push();
  }

  /** Only another person's words are worth a question: typing outranks the AI's late draft. */
  private meet(newer: ReplyDraft): void {
    const { edit } = this.state.get();
    if (edit && newer.edited && newer.text !== edit.text) this.update({ rival: newer });
    else this.continueFrom(newer);
  }

  private continueFrom(stored: ReplyDraft): void {
    const { edit } = this.state.get();
    if (!edit) return;
    const rest = isSame(edit, stored) ? null : { ...wordingOf(edit), baseVersion: stored.version };
    this.update({ stored, edit: rest, rival: null, saveFailed: false });
  }

  private noteFailure({ status }: CallFailure): void {
    const { edit } = this.state.get();
    if (!edit) return;
    const wasRefused = status >= 400 && status < 500;
    this.update({
      saveFailed: true,
      edit: wasRefused ? { ...edit, unconfirmed: undefined } : edit,
    });
  }

  private historyBefore(next: Wording | null): Wording[] {
    const { edit, stored, earlier } = this.state.get();
    const shown = edit ?? stored;
    const wouldBeLost = shown && !isBlank(shown.text) && shown.text !== next?.text;
    return wouldBeLost ? [...earlier, wordingOf(shown)] : earlier;
  }

  private async restore(): Promise<void> {
    // A device that cannot be read must not keep the editor shut.
    const kept = await this.places.device.getItem(this.key).catch(() => null);
    const edit = kept ? (JSON.parse(kept) as Edit) : null;
    this.update({ restored: true, edit: this.state.get().edit ?? edit });
  }

  private update(changes: Partial<DraftState>): void {
    const before = this.state.get();
    const after = { ...before, ...changes };
    const { device } = this.places;
    if (after.edit !== before.edit) {
      if (after.edit) void device.setItem(this.key, JSON.stringify(after.edit));
      else void device.removeItem(this.key);
    }
    this.state.set(after);
  }
}
