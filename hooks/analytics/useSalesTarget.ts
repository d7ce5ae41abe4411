import { useState } from 'react';
import { parseMoney } from '@shopbell/shared/numbers/typed-amounts';
import { leadsForTarget, MAX_SALES_TARGET } from '@shopbell/shared/numbers/what-if';
import { useDisplayLanguage } from '../useDisplayLanguage';
import type { SalesForm } from './useSalesForm';
import { useSettledProblem } from './useSettledProblem';

/** A monthly target as it is typed. `needed` is undefined without one, and null if nothing reaches it. */
export function useSalesTarget({ saved: { currency }, counts, assumptions }: SalesForm) {
  const language = useDisplayLanguage();
  const [text, setText] = useState('');
  const target = parseMoney(text, { currency, language, max: MAX_SALES_TARGET });
  const error = useSettledProblem(text, target.ok || !text.trim() ? undefined : target.problem);
  return {
    field: { value: text, onChange: setText, error },
    needed: target.ok ? leadsForTarget(target.value, counts.recentMonth, assumptions) : undefined,
  };
}
