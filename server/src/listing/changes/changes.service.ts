import { Injectable } from '@nestjs/common';
import { listingErrors, type FieldChange } from '@shopbell/shared/api/listing';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { AppError } from '../../common/app-error';
import { Database } from '../../common/database/database';
import type { ShopCaller } from '../../common/http/access';
import { partOf } from '../../integrations/google/listing-fields';
import { FieldChangeEntity } from '../entities/field-change.entity';
import { FieldWriter } from '../fields/field-writer';
import { pageByPosition } from '../page-by-position';

@Injectable()
export class ChangesService {
  constructor(
    private readonly database: Database,
    private readonly writer: FieldWriter,
  ) {}

  async page(shopId: string, query: PageQuery): Promise<Page<FieldChange>> {
    const { items, nextCursor } = await pageByPosition(this.rows(), { shopId }, 'DESC', query);
    return { items: items.map(present), nextCursor };
  }

  /** Accepting writes too: Google reports a difference until its value is the merchant's own. */
  async decide(
    { shopId, userId }: ShopCaller,
    id: string,
    state: 'accepted' | 'reverted',
  ): Promise<FieldChange> {
    const read = () => this.rows().findOneByOrFail({ id });
    const record = async () => {
      await this.rows().update(id, { state, outdated: false, decidedBy: userId });
    };
    const alert = await read();
    assertUndecided(alert);

    await this.writer.write(shopId, alert.field, async ({ current }) => {
      // The writer has just compared the alert with Google, where an earlier try may have got through.
      const compared = await read();
      if (compared.state === state) return null;
      assertUndecided(compared);
      return { patch: state === 'reverted' ? alert.undo : partOf(current, alert.field), record };
    });
    return present(await read());
  }

  private rows() {
    return this.database.repository(FieldChangeEntity);
  }
}

function assertUndecided({ state, outdated }: FieldChangeEntity): void {
  if (outdated) throw new AppError(listingErrors.change_outdated);
  if (state !== 'pending') throw new AppError(listingErrors.change_decided);
}

function present(change: FieldChangeEntity): FieldChange {
  const { id, shopId, field, oldValue, newValue, source, state, outdated } = change;
  const createdAt = change.createdAt.toISOString();
  return { id, shopId, field, oldValue, newValue, source, state, outdated, createdAt };
}
