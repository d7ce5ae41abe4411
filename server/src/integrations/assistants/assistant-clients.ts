import { Injectable, Logger } from '@nestjs/common';
import { assistants, type Assistant } from '@shopbell/shared/api/diagnosis';
import { MINUTE } from '@shopbell/shared/durations';
import { isBlank } from '@shopbell/shared/text';
import { Settings } from '../../common/config/settings';
import { toAiFailure } from '../ai/ai-failures';
import { aimode } from './aimode';
import { chatgpt } from './chatgpt';
import { gemini } from './gemini';
import type { Ask, Question } from './question';

/** An assistant searches the web before it says anything. */
const LONGEST_WAIT = 2 * MINUTE;

@Injectable()
export class AssistantClients {
  private readonly clients: Record<Assistant, Ask | undefined>;

  constructor(settings: Settings) {
    this.clients = {
      chatgpt: chatgpt(settings),
      gemini: gemini(settings),
      aimode: aimode(settings),
    };
  }

  get configured(): Assistant[] {
    return assistants.filter(assistant => this.clients[assistant]);
  }

  /** The answers that the assistant completed, which may be fewer than the questions. */
  async answers(assistant: Assistant, questions: Question[]): Promise<string[]> {
    const answers = await Promise.all(questions.map(question => this.ask(assistant, question)));
    return answers.filter(answer => !isBlank(answer));
  }

  private async ask(assistant: Assistant, question: Question): Promise<string> {
    try {
      return (await this.clients[assistant]?.(question, AbortSignal.timeout(LONGEST_WAIT))) ?? '';
    } catch (error) {
      Logger.warn({ msg: 'An assistant gave no answer', assistant, err: toAiFailure(error) });
      return '';
    }
  }
}
