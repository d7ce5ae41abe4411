import { Injectable } from '@nestjs/common';
import { aiErrors, checksFailed } from '@shopbell/shared/api/ai';
import { AppError } from '../../common/app-error';
import { AiClient, type TextOptions } from '../../integrations/ai/ai-client';
import { UnusableAnswer } from '../../integrations/ai/ai-failures';
import type { Prompt } from '../../integrations/ai/prompt';
import type { Usage } from '../../integrations/ai/usage';
import { checkText, type Failure } from '../checks/check-text';
import { failureReasons } from '../checks/failure-reasons';
import type { TextRules } from '../checks/text-rules';
import { withCorrections } from '../prompts/corrections';

export interface Attempt {
  failures: Failure[];
  usage: Usage;
}

export interface CheckedText {
  text: string;
  attempts: Attempt[];
}

export interface Commission extends TextOptions {
  prompt: Prompt;
  rules: TextRules;
  /** Turns the model's answer into the text that would be published, which is what is checked. */
  finish: (answer: string) => string;
  /** The pieces given to `onText` so far are void. */
  onRetry?: () => void;
}

export class FailedChecks extends AppError {
  constructor(
    { check }: Failure,
    readonly attempts: Attempt[],
  ) {
    super(checksFailed(failureReasons[check]), { details: { check } });
  }
}

const MAX_ATTEMPTS = 3;

/** Has the model write for the public, and gives only text that passed every check. */
@Injectable()
export class CheckedWriter {
  constructor(private readonly ai: AiClient) {}

  async write(commission: Commission, maxAttempts = MAX_ATTEMPTS): Promise<CheckedText> {
    const attempts: Attempt[] = [];
    let { prompt } = commission;
    for (;;) {
      const { text, ...attempt } = await this.attempt({ ...commission, prompt });
      const attemptsLeft = maxAttempts - attempts.push(attempt);
      const [failure] = attempt.failures;
      if (!failure) return { text, attempts };
      if (attemptsLeft === 0) throw new FailedChecks(failure, attempts);
      commission.onRetry?.();
      prompt = withCorrections(commission.prompt, attempt.failures, attemptsLeft === 1);
    }
  }

  private async attempt(commission: Commission): Promise<Attempt & { text: string }> {
    const { prompt, rules, finish, signal, onText } = commission;
    try {
      const answer = await this.ai.text(prompt, { signal, onText });
      const text = finish(answer.text.replace(/^["“「]([^"“”「」]+)["”」]$/, '$1'));
      return { text, failures: checkText(text, rules), usage: answer.usage };
    } catch (error) {
      if (!(error instanceof UnusableAnswer && error.kind === aiErrors.ai_cut_off)) throw error;
      return { text: '', failures: [{ check: 'cutOff', found: '' }], usage: error.usage };
    }
  }
}
