import { Injectable } from '@nestjs/common';
import {
  simulationErrors,
  type Simulation,
  type SimulationInput,
} from '@shopbell/shared/api/simulation';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { parseAssumptions } from '@shopbell/shared/numbers/assumptions';
import { addDays, type Span } from '@shopbell/shared/numbers/calendar';
import {
  cutIntoBuckets,
  isPartial,
  rangeEnding,
  type RangeMonths,
} from '@shopbell/shared/numbers/ranges';
import { simulate, type LeadCounts } from '@shopbell/shared/numbers/simulation';
import { AppError } from '../../common/app-error';
import { Database, prepared } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import { dayIn } from '../../common/shop-time';
import { comparableStretches } from '../coverage';
import { SalesAssumptionsEntity } from '../entities/sales-assumptions.entity';
import { ShopBasisService, type ShopBasis } from '../shop-basis.service';
import { spanSumsSql, sumsOver, type SpanSumsRow } from '../metrics/metric-sums';
import { assumptionsOf } from './assumptions-of';

const WHAT_IF_DAYS = 30;

const sumsQuery = prepared(spanSumsSql);

@Injectable()
export class SimulationService {
  constructor(
    private readonly database: Database,
    private readonly basis: ShopBasisService,
  ) {}

  async read(shopId: string, months: RangeMonths): Promise<Simulation> {
    const basis = await this.basis.of(shopId);
    const assumptions = assumptionsOf(basis);
    const counts = await this.countLeads(shopId, basis, rangeEnding(basis.today, months));
    return {
      ...basis.freshness,
      ...assumptions,
      ...simulate(counts, assumptions),
      currency: basis.currency,
      counts,
    };
  }

  async save(shopId: string, input: SimulationInput, language: DisplayLanguage): Promise<void> {
    const { currency } = await this.basis.of(shopId);
    if (input.currency && input.currency !== currency) {
      throw AppError.onField('averageSpend', simulationErrors.currency_changed);
    }
    const parsed = parseAssumptions(input, currency, language);
    if (!parsed.ok) throw AppError.invalid(parsed.problems);
    const { averageSpend, conversionPercent } = parsed.value;
    const conversionTenths = Math.round(conversionPercent * 10);
    await this.database
      .repository(SalesAssumptionsEntity)
      .upsert({ shopId, averageSpend, currency, conversionTenths }, ['shopId']);
  }

  private async countLeads(shopId: string, basis: ShopBasis, range: Span): Promise<LeadCounts> {
    const { today, timeZone, firstLinkedAt, data } = basis;
    const { dataThrough } = basis.freshness;
    const months = cutIntoBuckets(range, 'month');
    const { previous, lastYear } = comparableStretches(range, data);
    const sinceLinked = firstLinkedAt && { from: dayIn(timeZone, firstLinkedAt), to: today };
    const lastDay = dataThrough ?? today;
    const recentMonth = { from: addDays(lastDay, 1 - WHAT_IF_DAYS), to: lastDay };

    const sums = sumsOver(shopId, [range, ...months, previous, lastYear, sinceLinked, recentMonth]);
    const sumOf = sums.foundIn(
      onlyRow(await this.database.rows<SpanSumsRow>(sumsQuery, sums.values)),
    );
    const leadsIn = (span: Span) => {
      const { calls, routes } = sumOf(span);
      return { ...span, calls, routes };
    };
    return {
      range: leadsIn(range),
      months: months.map(month => ({ ...leadsIn(month), partial: isPartial(month, dataThrough) })),
      previous: previous && leadsIn(previous),
      lastYear: lastYear && leadsIn(lastYear),
      sinceLinked: sinceLinked && leadsIn(sinceLinked),
      recentMonth: leadsIn(recentMonth),
    };
  }
}
