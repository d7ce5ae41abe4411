import { Injectable } from '@nestjs/common';
import { ArrayContainedBy } from 'typeorm';
import type { ChatTurn } from '@shopbell/shared/api/consultation';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { pageNewestFirst } from '../common/database/paging';
import type { ShopCaller, ShopNeed } from '../common/http/access';
import { ChatTurnEntity } from './entities/chat-turn.entity';

const rightsOf = ({ permissions, canManage }: ShopCaller): ShopNeed[] =>
  canManage ? [...permissions, 'manage'] : permissions;

const present = ({
  id,
  question,
  text,
  unbackedFigures,
  actions,
  createdAt,
}: ChatTurnEntity): ChatTurn => ({
  id,
  question,
  text,
  unbackedFigures,
  actions,
  createdAt: createdAt.toISOString(),
});

/** One conversation for each user and shop. */
@Injectable()
export class ChatHistory {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Leaves out the turns from when the caller had a right that they have since lost. */
  async page(caller: ShopCaller, page: PageQuery): Promise<Page<ChatTurn>> {
    const { shopId, userId } = caller;
    const readable = this.turns()
      .createQueryBuilder('turn')
      .where({ shopId, userId, rights: ArrayContainedBy(rightsOf(caller)) });
    const { items, nextCursor } = await pageNewestFirst(readable, page);
    return { items: items.map(present), nextCursor };
  }

  async add(caller: ShopCaller, turn: Omit<ChatTurn, 'id' | 'createdAt'>): Promise<ChatTurn> {
    const { shopId, userId } = caller;
    const asked = { shopId, userId, rights: rightsOf(caller), createdAt: this.clock.now() };
    return present(await this.turns().save({ ...turn, ...asked }));
  }

  async clear({ shopId, userId }: ShopCaller): Promise<void> {
    await this.turns().delete({ shopId, userId });
  }

  private turns() {
    return this.database.repository(ChatTurnEntity);
  }
}
