import OpenAI from 'openai';
import type { Connect } from './question';

/** Google's AI Mode has no API, so this asks whichever server the operator has set up to relay it. */
export const aimode: Connect = settings => {
  const {
    AIMODE_BASE_URL: baseURL,
    AIMODE_MODEL: model,
    AIMODE_API_KEY: apiKey = 'none',
  } = settings;
  if (!baseURL || !model) return undefined;
  const { chat } = new OpenAI({ baseURL, apiKey, maxRetries: 0, logLevel: 'off' });

  return async ({ text }, signal) => {
    const { choices } = await chat.completions.create(
      { model, messages: [{ role: 'user', content: text }] },
      { signal },
    );
    return choices.find(choice => choice.finish_reason === 'stop')?.message.content ?? '';
  };
};
