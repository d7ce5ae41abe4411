import OpenAI from 'openai';
import type { Connect } from './question';

export const chatgpt: Connect = settings => {
  const { CHATGPT_BASE_URL: baseURL, CHATGPT_MODEL: model, CHATGPT_API_KEY: apiKey } = settings;
  if (!model || !apiKey) return undefined;
  const { responses } = new OpenAI({ baseURL, apiKey, maxRetries: 0, logLevel: 'off' });

  return async ({ text, ...whereabouts }, signal) => {
    const response = await responses.create(
      {
        model,
        input: text,
        // Without a location, the search assumes the United States.
        tools: [{ type: 'web_search', user_location: { type: 'approximate', ...whereabouts } }],
        tool_choice: 'required',
        store: false,
      },
      { signal },
    );
    return response.status === 'completed' ? response.output_text : '';
  };
};
