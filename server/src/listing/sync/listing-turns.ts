import { Injectable } from '@nestjs/common';
import { listingErrors } from '@shopbell/shared/api/listing';
import { SECOND } from '@shopbell/shared/durations';
import { AppError } from '../../common/app-error';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { ListingSyncEntity } from '../entities/listing-sync.entity';

/** Longer than a person's calls to Google can take, so only a crash lets it run out. */
const LONGEST_EDIT = 30 * SECOND;

/** Keeps a shop's reads and writes from undoing one another, in any number of processes. */
@Injectable()
export class ListingTurns {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Of two edits that each read, merge and write a list, the later would lose the earlier. */
  async asOnlyEditor<Result>(shopId: string, edit: () => Promise<Result>): Promise<Result> {
    const editingUntil = new Date(Date.now() + LONGEST_EDIT);
    const { rowCount } = await this.database.execute(
      `INSERT INTO listing_syncs AS sync ("shopId", "editingUntil") VALUES ($1, $2)
       ON CONFLICT ("shopId") DO UPDATE SET "editingUntil" = $2
       WHERE sync."editingUntil" IS NULL OR sync."editingUntil" < $3`,
      [shopId, editingUntil, new Date()],
    );
    if (!rowCount) throw new AppError(listingErrors.listing_busy);
    try {
      return await edit();
    } finally {
      await this.rows().update({ shopId, editingUntil }, { editingUntil: null });
    }
  }

  /** Stores what a write led to. A sync follows soon, to learn whether Google holds it for review. */
  storeEdit(shopId: string, store: () => Promise<void>): Promise<void> {
    return this.whileLocked(shopId, async () => {
      await this.rows().update({ shopId }, { edits: () => 'edits + 1', dueAt: this.clock.now() });
      await store();
    });
  }

  /** Call it before reading Google. What it gives stores that read, unless an edit has overtaken it. */
  async beginRead(shopId: string): Promise<(store: () => Promise<void>) => Promise<void>> {
    const edits = await this.editsOf(shopId);
    return store =>
      this.whileLocked(shopId, async () => {
        if ((await this.editsOf(shopId)) === edits) await store();
      });
  }

  whileLocked<Result>(shopId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.exclusively(`listing:${shopId}`, work);
  }

  private async editsOf(shopId: string): Promise<number> {
    return (await this.rows().findOneBy({ shopId }))?.edits ?? 0;
  }

  private rows() {
    return this.database.repository(ListingSyncEntity);
  }
}
