import { Injectable, Logger } from '@nestjs/common';
import type { ChatProgress, ChatTurn, NextAction } from '@shopbell/shared/api/consultation';
import { MAX_TODO_TITLE, mayOpen, targets } from '@shopbell/shared/api/todos';
import { SECOND } from '@shopbell/shared/durations';
import { countCharacters, isBlank } from '@shopbell/shared/text';
import type { ShopCaller } from '../common/http/access';
import type { Watcher } from '../common/http/event-stream';
import { AiClient } from '../integrations/ai/ai-client';
import { ChatHistory } from './chat-history';
import {
  actionsPrompt,
  actionsShape,
  answerPrompt,
  MAX_ACTIONS,
  type ActionsData,
} from './consultation.prompts';
import { unbackedFigures } from './figure-check/unbacked-figures';
import { ShopFacts } from './shop-facts';

const TURNS_REMEMBERED = 6;
/** The stream is silent meanwhile, and the app gives up after 20 seconds of silence. */
const ACTIONS_TIMEOUT = 12 * SECOND;

@Injectable()
export class ConsultationService {
  constructor(
    private readonly ai: AiClient,
    private readonly facts: ShopFacts,
    private readonly history: ChatHistory,
  ) {}

  /** A turn is stored only when its answer is whole. */
  async answer(
    caller: ShopCaller,
    question: string,
    { signal, report }: Watcher<ChatProgress>,
  ): Promise<ChatTurn> {
    const { language } = caller;
    const facts = await this.facts.visibleTo(caller);
    const { items } = await this.history.page(caller, { limit: TURNS_REMEMBERED });
    const earlier = items.map(turn => ({ question: turn.question, answer: turn.text })).reverse();
    const { text } = await this.ai.text(answerPrompt({ language, facts, earlier, question }), {
      signal,
      onText: piece => report({ text: piece }),
    });
    const screens = targets.filter(target => mayOpen(target, caller));
    const actions = await this.suggest({ language, question, answer: text, screens });
    signal.throwIfAborted();
    return this.history.add(caller, {
      question,
      text,
      unbackedFigures: unbackedFigures(text, facts, language),
      actions,
    });
  }

  /** The answer stands without them, so a failure here gives none. */
  private async suggest(data: ActionsData): Promise<NextAction[]> {
    const suggested = await this.ai
      .structured(actionsPrompt(data), actionsShape, AbortSignal.timeout(ACTIONS_TIMEOUT))
      .catch((err: unknown) => void Logger.warn({ msg: 'No next actions were suggested', err }));
    return (suggested?.value.actions ?? [])
      .map(({ title, screen }) => ({
        title: title.trim(),
        target: data.screens.find(allowed => allowed === screen) ?? null,
      }))
      .filter(({ title }) => !isBlank(title) && countCharacters(title) <= MAX_TODO_TITLE)
      .slice(0, MAX_ACTIONS);
  }
}
