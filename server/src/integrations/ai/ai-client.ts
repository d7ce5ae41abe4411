import { Injectable } from '@nestjs/common';
import { readJson } from '@shopbell/shared/json';
import OpenAI from 'openai';
import type { ResponseFormatJSONSchema } from 'openai/resources';
import pRetry from 'p-retry';
import { aiErrors } from '@shopbell/shared/api/ai';
import { AppError } from '../../common/app-error';
import { Settings } from '../../common/config/settings';
import { isWorthRetryingNow, toAiFailure, UnusableAnswer } from './ai-failures';
import { AnswerReader, type Answer } from './answer-reader';
import { toMessages, type Prompt } from './prompt';
import type { Shape } from './shape';
import type { Usage } from './usage';

export interface TextOptions {
  /** Aborting it ends the call, which then throws the signal's reason. */
  signal?: AbortSignal;
  /** Gets each new piece of the answer, before anything about it has been checked. */
  onText?: (piece: string) => void;
}

/** A server that ignores the schema may let the model wrap its JSON in a code fence. */
const parseJson = (text: string) => readJson(text.replace(/^```(json)?|```$/g, ''));

/** The one way to the model. Call it outside any transaction. It fails with one of `aiErrors`. */
@Injectable()
export class AiClient {
  constructor(private readonly settings: Settings) {}

  text(prompt: Prompt, options: TextOptions = {}): Promise<Answer> {
    return this.complete(prompt, options);
  }

  /** `shape` must be a `shape.record`. An answer that does not fit it is an `UnusableAnswer`. */
  async structured<Value extends object>(
    prompt: Prompt,
    { schema, fits }: Shape<Value>,
    signal?: AbortSignal,
  ): Promise<{ value: Value; usage: Usage }> {
    const format: ResponseFormatJSONSchema = {
      type: 'json_schema',
      json_schema: { name: prompt.task, strict: true, schema },
    };
    const { text, usage } = await this.complete(prompt, { signal }, format);
    const value = parseJson(text);
    if (!fits(value)) throw new UnusableAnswer(aiErrors.ai_unusable, usage);
    return { value, usage };
  }

  /** Always streams, so that a slow model is given up on only when it falls silent. */
  private async complete(
    prompt: Prompt,
    { signal, onText }: TextOptions,
    format?: ResponseFormatJSONSchema,
  ): Promise<Answer> {
    const silence = new AbortController();
    const timer = setTimeout(() => silence.abort(), this.settings.AI_TIMEOUT_MS);
    const stop = signal ? AbortSignal.any([signal, silence.signal]) : silence.signal;
    const reader = new AnswerReader();
    try {
      for await (const chunk of await this.open(prompt, stop, format)) {
        timer.refresh();
        const piece = reader.add(chunk);
        if (piece) onText?.(piece);
      }
    } catch (error) {
      if (!stop.aborted) throw error instanceof AppError ? error : toAiFailure(error);
    } finally {
      clearTimeout(timer);
    }
    // An aborted stream can also end without an error.
    signal?.throwIfAborted();
    if (silence.signal.aborted) throw new AppError(aiErrors.ai_timeout);
    return reader.finish();
  }

  private open(prompt: Prompt, signal: AbortSignal, format?: ResponseFormatJSONSchema) {
    const { AI_BASE_URL, AI_MODEL, AI_API_KEY, AI_TOKEN_LIMIT_FIELD, AI_TOKEN_LIMIT } =
      this.settings;
    if (!AI_BASE_URL || !AI_MODEL) throw new AppError(aiErrors.ai_not_configured);
    const { completions } = new OpenAI({
      baseURL: AI_BASE_URL,
      // The package insists on a key, which self-hosted servers ignore.
      apiKey: AI_API_KEY ?? 'none',
      // Its own retries would also repeat a call that failed for want of credit.
      maxRetries: 0,
      logLevel: 'off',
    }).chat;
    const body = {
      [AI_TOKEN_LIMIT_FIELD]: AI_TOKEN_LIMIT,
      model: AI_MODEL,
      messages: toMessages(prompt),
      response_format: format,
      stream: true as const,
      stream_options: { include_usage: true },
    };
    return pRetry(() => completions.create(body, { signal }), {
      retries: 1,
      minTimeout: 300,
      shouldRetry: ({ error }) => isWorthRetryingNow(error),
      signal,
    });
  }
}
