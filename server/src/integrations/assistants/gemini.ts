import { APIError } from 'openai';
import type { Connect } from './question';

interface WireAnswer {
  candidates?: {
    finishReason?: string;
    content?: { parts?: { text?: string; thought?: boolean }[] };
  }[];
}

export const gemini: Connect = ({ GEMINI_BASE_URL, GEMINI_MODEL, GEMINI_API_KEY }) => {
  if (!GEMINI_MODEL || !GEMINI_API_KEY) return undefined;

  return async ({ text }, signal) => {
    const response = await fetch(`${GEMINI_BASE_URL}/models/${GEMINI_MODEL}:generateContent`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-goog-api-key': GEMINI_API_KEY },
      body: JSON.stringify({ contents: [{ parts: [{ text }] }], tools: [{ googleSearch: {} }] }),
      signal,
    });
    if (!response.ok) throw APIError.generate(response.status, {}, undefined, response.headers);
    const { finishReason, content } = ((await response.json()) as WireAnswer).candidates?.[0] ?? {};
    if (finishReason !== 'STOP') return '';
    return (content?.parts ?? []).flatMap(part => (part.thought ? [] : part.text)).join('');
  };
};
