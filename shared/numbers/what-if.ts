import type { Assumptions } from './assumptions';
import { countLeads, PER_MILLE, revenueOf, salesPerMille, type Leads } from './simulation';

/** In minor units. */
export const MAX_SALES_TARGET = 1_000_000_000_000;

interface LeadsNeeded extends Leads {
  /** How many of them are beyond what the shop gets now. */
  more: Leads;
}

/** What a whole percentage more of these calls or routes would add. */
export const gainFromMore = (leads: number, percent: number, assumptions: Assumptions): number =>
  revenueOf(leads, assumptions, percent, 100);

/**
 * The fewest calls and routes whose estimate reaches a sales target, in the shop's present mix.
 * Null where none do, because the spend or the conversion is zero.
 */
export function leadsForTarget(
  target: number,
  present: Leads,
  assumptions: Assumptions,
): LeadsNeeded | null {
  const perMille = salesPerMille(assumptions);
  if (perMille === 0n) return null;
  const roundsUpToTarget = BigInt(target) * PER_MILLE - PER_MILLE / 2n;
  const needed = Math.max(0, Number((roundsUpToTarget + perMille - 1n) / perMille));

  const callShare = countLeads(present) === 0 ? 0.5 : present.calls / countLeads(present);
  const calls = Math.round(needed * callShare);
  const routes = needed - calls;
  const more = {
    calls: Math.max(0, calls - present.calls),
    routes: Math.max(0, routes - present.routes),
  };
  return { calls, routes, more };
}
