import { assistantsOf, type ScriptedAnswers } from '../../fakes/ai/fake-assistants';
import type { StandIn } from '../stand-in';

export function addControls({ http, ai }: StandIn): void {
  http.put<{ Body: ScriptedAnswers & { keyword: string } }>('/__dev/ai/assistants', ({ body }) => {
    const { keyword, ...answers } = body;
    assistantsOf(ai).script(keyword, answers);
    return body;
  });
}
