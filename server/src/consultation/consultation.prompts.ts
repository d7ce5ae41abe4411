import { MAX_TODO_TITLE, targets, type Target } from '@shopbell/shared/api/todos';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { languageName, type Prompt } from '../integrations/ai/prompt';
import { shape } from '../integrations/ai/shape';
import type { Facts } from './shop-facts';

export const MAX_ACTIONS = 3;

interface Exchange {
  question: string;
  answer: string;
}

export interface AnswerData {
  language: DisplayLanguage;
  facts: Facts;
  earlier: Exchange[];
  question: string;
}

export interface ActionsData extends Exchange {
  language: DisplayLanguage;
  screens: Target[];
}

const screenPurposes: Record<Target, string> = {
  reviews: 'answer the waiting reviews',
  newPost: 'write a post on Google',
  menu: 'edit the menu',
  analytics: 'see views, calls, route requests and review trends',
  simulation: 'set average spend and conversion for the sales estimate',
  ranks: 'see the Google Maps rank of each keyword',
  mentions: 'see how often AI assistants name the shop',
  basicInfo: 'correct the description, hours, phone or website',
  specialDays: 'set holiday hours and closures',
  keywords: 'choose the keywords',
  surveys: 'make a survey with a QR sign that leads guests to write a review',
  autopilot: 'set up automatic replies',
};

export function answerPrompt(data: AnswerData): Prompt {
  const language = languageName(data.language);
  return {
    task: 'consultation',
    instructions: `You advise the people who run a local shop, inside Shopbell, an app for their Google reviews, posts and listing. Answer "question" in ${language}. "earlier" is the conversation so far, oldest first.

- Take every figure and fact about this shop from "facts", and quote those that matter, in digits. Invent none. Where "facts" lacks something, say that you cannot see it: the asker may not be allowed to, or it is not measured.
- General advice on running such a shop is welcome. Say what to do next.
- Google reports days late. Days after "dataThrough" are unknown, not zero. Sales are an estimate, never real takings.
- You can change, send and publish nothing. Never claim that you did.
- Never suggest buying or faking reviews, rewarding guests for them, or asking only happy guests. Google forbids it.
- It is read on a phone by someone busy: lead with the answer, and stay under 200 words unless asked for more. Use short paragraphs, lists and a little bold, in Markdown. No links, images, tables or code, and none of the key names in "facts".`,
    data,
    reminder: `Answer the question now, in ${language}.`,
  };
}

export const actionsShape = shape.record({
  actions: shape.listOf(
    shape.record({ title: shape.text, screen: shape.oneOf([...targets, 'none']) }),
  ),
});

export function actionsPrompt(data: ActionsData): Prompt {
  return {
    task: 'consultation_actions',
    instructions: `Someone who runs a local shop asked "question" and was given "answer". List up to ${MAX_ACTIONS} next actions that follow from that answer, the most useful first, or none if it calls for none.

Answer in JSON, with "actions". Each has:
- title: one task for a to-do list, in plain ${languageName(data.language)}, in under ${MAX_TODO_TITLE / 2} characters.
- screen: the screen of the app on which it is done, or "none". The screens:
${data.screens.map(screen => `  - ${screen}: ${screenPurposes[screen]}`).join('\n')}`,
    data,
  };
}
