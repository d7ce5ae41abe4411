import { IdField, TextField } from '../input/fields';
import { get, post, remove } from './endpoint';
import { PageQuery, type Page } from './page';
import type { Target } from './todos';

export class QuestionInput {
  @IdField() shopId!: string;
  @TextField({ max: 2000 }) message!: string;
}

/** Something to do next. The AI only suggests it. */
export interface NextAction {
  title: string;
  /** The screen for it, if there is one that the asker may open. */
  target: Target | null;
}

export interface ChatTurn {
  id: string;
  question: string;
  /** The answer, in Markdown. */
  text: string;
  /** The answer's figures that the shop's data does not bear out, as they are written in it. */
  unbackedFigures: string[];
  actions: NextAction[];
  createdAt: string;
}

/** What a streamed answer sends before its result: its next piece. */
export interface ChatProgress {
  text: string;
}

export const consultationApi = {
  ask: post('/ai/chat', QuestionInput).returns<ChatTurn>(),
  /** The caller's own turns about this shop, newest first. */
  history: get('/shops/:shopId/chat', PageQuery).returns<Page<ChatTurn>>(),
  clear: remove('/shops/:shopId/chat').returnsNothing(),
};
