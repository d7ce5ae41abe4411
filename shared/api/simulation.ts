import { CurrencyField, Optional } from '../input/fields';
import type { Assumptions } from '../numbers/assumptions';
import type { Estimate, LeadCounts } from '../numbers/simulation';
import { TypedNumberField } from '../numbers/typed-amounts';
import { RangeQuery, type Freshness } from './analytics';
import { get, put } from './endpoint';
import { defineErrors } from './errors';

export interface Simulation extends Assumptions, Estimate, Freshness {
  currency: string;
  /** The average spend is the industry's suggestion, not the shop's own. */
  assumed: boolean;
  /** A spend saved before the shop changed currency. It is set aside, never converted. */
  formerSpend: { averageSpend: number; currency: string } | null;
  /** `simulate(counts, assumptions)` gives the estimate for any other inputs. */
  counts: LeadCounts;
}

/** `parseAssumptions` reads the two inputs. `months` chooses the range of the answer. */
export class SimulationInput extends RangeQuery {
  /** A number of minor units, or text as typed, such as `１，２００円`. */
  @TypedNumberField() averageSpend!: number | string;
  @TypedNumberField() conversionPercent!: number | string;
  /** The currency that the form showed. If it is no longer the shop's, the save is refused. */
  @Optional() @CurrencyField() currency?: string;
}

export const simulationApi = {
  read: get('/shops/:shopId/simulation', RangeQuery).returns<Simulation>(),
  save: put('/shops/:shopId/simulation', SimulationInput).returns<Simulation>(),
};

export const simulationErrors = defineErrors({
  currency_changed: {
    status: 409,
    ja: 'お店の通貨が変更されています。新しい通貨で客単価を入力し直してください。',
    en: 'The shop’s currency has changed. Enter the average spend in the new one.',
    es: 'La moneda del negocio ha cambiado. Escribe el gasto medio en la nueva.',
  },
});
