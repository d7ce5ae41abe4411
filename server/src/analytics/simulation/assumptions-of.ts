import type { Simulation } from '@shopbell/shared/api/simulation';
import { suggestAssumptions, type Assumptions } from '@shopbell/shared/numbers/assumptions';
import type { ShopBasis } from '../shop-basis.service';

type ShopAssumptions = Assumptions & Pick<Simulation, 'assumed' | 'formerSpend'>;

/** A spend saved in another currency gives way to the suggestion: ¥1,200 must not become €12. */
export function assumptionsOf({ saved, industry, currency }: ShopBasis): ShopAssumptions {
  const suggested = suggestAssumptions(industry, currency);
  const holds = saved?.currency === currency;
  return {
    averageSpend: holds ? saved.averageSpend : suggested.averageSpend,
    conversionPercent: saved ? saved.conversionTenths / 10 : suggested.conversionPercent,
    assumed: !holds,
    formerSpend:
      saved && !holds ? { averageSpend: saved.averageSpend, currency: saved.currency } : null,
  };
}
