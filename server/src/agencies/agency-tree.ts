import { Injectable } from '@nestjs/common';
import { ArrayContains } from 'typeorm';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';

@Injectable()
export class AgencyTree {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  get(id: string): Promise<AgencyEntity> {
    return this.database.repository(AgencyEntity).findOneByOrFail({ id });
  }

  /** An agency and every one below it. */
  branch(id: string): Promise<AgencyEntity[]> {
    return this.database
      .repository(AgencyEntity)
      .findBy([{ id }, { ancestorIds: ArrayContains([id]) }]);
  }

  async add(name: string, parentId: string | null): Promise<AgencyEntity> {
    const ancestorIds = parentId ? [parentId, ...(await this.get(parentId)).ancestorIds] : [];
    return this.database
      .repository(AgencyEntity)
      .save({ name, parentId, ancestorIds, createdAt: this.clock.now() });
  }
}
