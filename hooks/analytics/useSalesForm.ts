import { useTranslation } from 'react-i18next';
import { homeApi } from '@shopbell/shared/api/home';
import { simulationApi, type Simulation } from '@shopbell/shared/api/simulation';
import { parseAssumptions, type Assumptions } from '@shopbell/shared/numbers/assumptions';
import { simulate } from '@shopbell/shared/numbers/simulation';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useRefresh } from '../api/useRefresh';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { useFormats } from '../useFormats';
import { useKeptEdits } from '../useKeptEdits';
import { useSettledProblem } from './useSettledProblem';

type Typed = Record<keyof Assumptions, string>;

interface Edit {
  typed: Typed;
  lastValid: Assumptions;
}

export type SalesForm = ReturnType<typeof useSalesForm>;

function useSaveAssumptions() {
  const refresh = useRefresh();
  return useAction(simulationApi.save, {
    // Awaited, so that the old inputs never show again between the save and the reload.
    onSuccess: () => refresh(simulationApi.read),
    refreshes: [homeApi.read],
    doneMessage: useTranslation().t('common.saved'),
  });
}

/** The simulation's two inputs, and the estimate that they give as they are typed. */
export function useSalesForm(saved: Simulation) {
  const { currency, counts } = saved;
  const shopId = useShop().id;
  const language = useDisplayLanguage();
  const formats = useFormats();
  const save = useSaveAssumptions();
  const { edits: edit, add, drop, isLatest } = useKeptEdits<Edit>(`sales:${shopId}:${currency}`);

  const typed = edit?.typed ?? {
    averageSpend: formats.typedMoney(saved.averageSpend, currency),
    conversionPercent: formats.number(saved.conversionPercent),
  };
  const parsed = parseAssumptions(typed, currency, language);
  const assumptions = parsed.ok ? parsed.value : (edit?.lastValid ?? saved);
  const problems = parsed.ok ? {} : parsed.problems;
  const errors = {
    averageSpend: useSettledProblem(typed.averageSpend, problems.averageSpend),
    conversionPercent: useSettledProblem(typed.conversionPercent, problems.conversionPercent),
  };

  return {
    saved,
    counts,
    assumptions,
    estimate: simulate(counts, assumptions),
    money: (amount: number) => formats.money(amount, currency),
    /** An input shows an error, so there is no estimate to stand by. */
    refused: Object.values(errors).some(Boolean),
    field: (name: keyof Assumptions) => ({
      value: typed[name],
      error: errors[name],
      onChange: (text: string) =>
        add({ typed: { ...typed, [name]: text }, lastValid: assumptions }),
    }),
    changed: edit !== undefined,
    undo: () => {
      save.reset();
      drop();
    },
    submit: () => {
      if (!parsed.ok) return;
      // What is typed during the save stays. A rejection is shown as `failure`.
      save.perform({ shopId, currency, ...parsed.value }).then(
        () => isLatest() && drop(),
        () => undefined,
      );
    },
    busy: save.busy,
    failure: save.error?.reason,
  };
}
