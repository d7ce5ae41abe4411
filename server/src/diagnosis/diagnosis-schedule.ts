import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { AboutKeyword } from '../keywords/keywords.events';
import type { AboutShop } from '../shops/shops.events';
import { DiagnosisTurnEntity, type Measure } from './entities/diagnosis-turn.entity';

// Assistants are asked about the shop's town, so without one its turn would stay due for ever.
const dueQuery = `
  SELECT k.id AS "keywordId", "shopId"
  FROM keywords k JOIN links USING ("shopId")
  WHERE ($3::uuid IS NULL OR "shopId" = $3) AND "placeId" IS NOT NULL AND NOT EXISTS (
    SELECT FROM diagnosis_turns WHERE "keywordId" = k.id AND measure = $1 AND "dueAt" > $2)
    AND ($1 = 'rank' OR EXISTS (SELECT FROM listings WHERE "shopId" = k."shopId" AND place->>'locality' <> ''))`;

@Injectable()
export class DiagnosisSchedule {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The keywords whose turn has come, in one shop or in all that are on the map. */
  due(measure: Measure, shopId?: string): Promise<(AboutKeyword & AboutShop)[]> {
    return this.database.rows(dueQuery, [measure, this.clock.now(), shopId]);
  }

  async dueIds(measure: Measure, shopId: string): Promise<Set<string>> {
    return new Set((await this.due(measure, shopId)).map(({ keywordId }) => keywordId));
  }

  async setTurn(measure: Measure, keywordId: string, dueAt: Date): Promise<void> {
    await this.database
      .repository(DiagnosisTurnEntity)
      .upsert({ keywordId, measure, dueAt }, ['keywordId', 'measure']);
  }
}
