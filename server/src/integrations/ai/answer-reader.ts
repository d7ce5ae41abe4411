import type { ChatCompletionChunk } from 'openai/resources';
import { aiErrors } from '@shopbell/shared/api/ai';
import { isBlank } from '@shopbell/shared/text';
import { UnusableAnswer } from './ai-failures';
import { noUsage, type Usage } from './usage';

export interface Answer {
  text: string;
  usage: Usage;
}

/** Some self-hosted models put their reasoning first. A tag that is still arriving is held back. */
function withoutReasoning(content: string): string {
  const text = content.replace(/^\s*<think>.*?(<\/think>|$)/s, '').trimStart();
  return '<think>'.startsWith(text) ? '' : text;
}

/** Gathers a stream's chunks into one answer. */
export class AnswerReader {
  private content = '';
  private refused = false;
  private finishReason?: string;
  private usage = noUsage;

  /** Gives the readable text that this chunk adds. */
  add({ choices, usage }: Partial<ChatCompletionChunk>): string {
    const { delta, finish_reason }: Partial<ChatCompletionChunk.Choice> = choices?.[0] ?? {};
    const lengthBefore = withoutReasoning(this.content).length;
    this.content += delta?.content ?? '';
    this.refused ||= Boolean(delta?.refusal);
    this.finishReason = finish_reason ?? this.finishReason;
    if (usage) {
      this.usage = { promptTokens: usage.prompt_tokens, completionTokens: usage.completion_tokens };
    }
    return withoutReasoning(this.content).slice(lengthBefore);
  }

  finish(): Answer {
    const { finishReason = 'length', usage } = this;
    if (finishReason === 'length') throw new UnusableAnswer(aiErrors.ai_cut_off, usage);
    // A chat template may open the reasoning itself, which leaves only the closing tag.
    const text = withoutReasoning(this.content).replace(/^.*<\/think>|\0/gs, '');
    if (finishReason !== 'stop' || this.refused || isBlank(text)) {
      throw new UnusableAnswer(aiErrors.ai_unusable, usage);
    }
    return { text: text.trim().toWellFormed(), usage };
  }
}
