import { Injectable } from '@nestjs/common';
import type { UserDetails } from '@shopbell/shared/api/accounts';
import { Database } from '../common/database/database';
import { UserEntity } from './entities/user.entity';

export function presentUser({
  id,
  email,
  role,
  agencyId,
  language,
  createdAt,
}: UserEntity): UserDetails {
  return { id, email, role, agencyId, language, createdAt: createdAt.toISOString() };
}

@Injectable()
export class UserDirectory {
  constructor(private readonly database: Database) {}

  get(id: string): Promise<UserEntity> {
    return this.database.repository(UserEntity).findOneByOrFail({ id });
  }

  withAddress(email: string): Promise<UserEntity | null> {
    return this.database.repository(UserEntity).findOneBy({ email });
  }

  async change(id: string, changes: Partial<UserEntity>): Promise<UserEntity> {
    await this.database.repository(UserEntity).update({ id }, changes);
    return this.get(id);
  }
}
