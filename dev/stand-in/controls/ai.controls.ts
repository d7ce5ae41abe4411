import type { StandIn } from '../stand-in';

interface ScriptedReplies {
  texts?: string[];
  /** The model's raw answer when it judges a review. */
  verdict?: string | object | null;
}

export function addControls({ http, ai }: StandIn): void {
  http.put<{ Body: ScriptedReplies }>('/__dev/ai/replies', ({ body }) => {
    const { texts = [], verdict = null } = body;
    ai.script('review_reply', texts);
    ai.script('review_verdict', verdict === null ? [] : [verdict]);
    return body;
  });
}
