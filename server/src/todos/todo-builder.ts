import { Injectable } from '@nestjs/common';
import { aiErrors } from '@shopbell/shared/api/ai';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { NewTodoInput } from '@shopbell/shared/api/todos';
import { checkTargets } from '@shopbell/shared/diagnosis/findings';
import { checkInput } from '@shopbell/shared/input/check-input';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { AppError } from '../common/app-error';
import { FindingsService } from '../diagnosis/findings/findings.service';
import { blankOut } from '../drafts/checks/text-rules';
import { AiClient } from '../integrations/ai/ai-client';
import { ShopsService } from '../shops/shops.service';
import { isAbout, TodoStore, type NewTodo } from './todo-store';
import { todosPrompt, todosShape, type Proposal } from './todos.prompts';

/** A longer answer would outlast the app's 20-second timeout. */
const MOST_AT_ONCE = 8;

const grades = { low: 1, medium: 2, high: 3 };

// A lone digit passes, since Japanese writes "once a week" as 週1回.
const FIGURE = /\d[.,]?\d|\d ?[%割倍位]/;

/** Undefined where the title is unusable. A detail that makes up a figure is only left out. */
function vet(proposal: Proposal, finding: Finding, shopName: string): NewTodo | undefined {
  const ownWords = [shopName, finding.keyword ?? ''];
  const unlessFigure = (text: string) =>
    FIGURE.test(blankOut(text, ownWords).normalize('NFKC')) ? '' : text;
  const checked = checkInput(NewTodoInput, {
    title: unlessFigure(proposal.title),
    detail: unlessFigure(proposal.detail),
    effect: grades[proposal.effect],
    effort: grades[proposal.effort],
    target: checkTargets[finding.check],
  });
  return checked.ok ? { ...checked.value, finding } : undefined;
}

@Injectable()
export class TodoBuilder {
  constructor(
    private readonly ai: AiClient,
    private readonly shops: ShopsService,
    private readonly findings: FindingsService,
    private readonly store: TodoStore,
  ) {}

  /** Only ever adds, so what a person has started or finished stays. Gives how many it added. */
  async build(shopId: string, language: DisplayLanguage): Promise<number> {
    const live = await this.store.catchUp(shopId);
    const uncovered = (await this.findings.improvable(shopId)).filter(
      finding => !finding.fixed && !live.some(todo => isAbout(todo, finding)),
    );
    if (uncovered.length === 0) return 0;

    let added = 0;
    for (const todo of await this.write(shopId, language, uncovered.slice(0, MOST_AT_ONCE))) {
      if ((await this.store.addOnce(shopId, todo)).isNew) added++;
    }
    return added;
  }

  private async write(shopId: string, language: DisplayLanguage, uncovered: Finding[]) {
    const { name, industry } = await this.shops.get(shopId);
    const keyed = uncovered.map((finding, place) => [`finding${place + 1}`, finding] as const);
    const data = { shop: { name, industry }, language, findings: Object.fromEntries(keyed) };
    const { value } = await this.ai.structured(todosPrompt(data), todosShape(data));
    const todos = keyed.flatMap(([key, finding]) => {
      const proposal = value[key];
      return (proposal && vet(proposal, finding, name)) ?? [];
    });
    if (todos.length === 0) throw new AppError(aiErrors.ai_unusable);
    return todos;
  }
}
