import type { FakeAi } from '../fake-ai';
import { assistantsOf } from '../fake-assistants';
import { Unfinished } from '../fake-task';
import { wholeCompletion, type CompletionBody } from '../protocol';

const CUT_OFF = '1. **Har';

export function addRoutes(ai: FakeAi): void {
  const assistants = assistantsOf(ai);

  ai.server.post<{ Body: { input: string } }>('/chatgpt/v1/responses', ({ body }) => {
    const text = assistants.answer('chatgpt', body.input, body);
    const content = [{ type: 'output_text', text: text ?? CUT_OFF, annotations: [] }];
    return {
      object: 'response',
      status: text === null ? 'incomplete' : 'completed',
      output: [
        { type: 'web_search_call', status: 'completed' },
        { type: 'message', role: 'assistant', content },
        { type: 'reasoning', summary: [] },
      ],
    };
  });

  ai.server.post<{ Body: { contents: [{ parts: [{ text: string }] }] } }>(
    '/gemini/v1beta/models/stand-in::generateContent',
    ({ body }) => {
      const text = assistants.answer('gemini', body.contents[0].parts[0].text, body);
      const parts = [{ text: 'Searching first.', thought: true }, { text: text ?? CUT_OFF }];
      const finishReason = text === null ? 'MAX_TOKENS' : 'STOP';
      return { candidates: [{ content: { role: 'model', parts }, finishReason }] };
    },
  );

  ai.server.post<{ Body: CompletionBody }>('/aimode/v1/chat/completions', ({ body }) => {
    const text = assistants.answer('aimode', body.messages[0]?.content ?? '', body);
    return wholeCompletion(body, text ?? new Unfinished(CUT_OFF, 'length'), new Date());
  });
}
