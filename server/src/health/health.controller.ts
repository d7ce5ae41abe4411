import { Controller } from '@nestjs/common';
import { healthApi } from '@shopbell/shared/api/health';
import { Database } from '../common/database/database';
import { Access } from '../common/http/access';
import { Serves } from '../common/http/route';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Serves(healthApi.check, Access.anyone)
  async check() {
    await this.database.execute('SELECT 1');
    return { status: 'ok' } as const;
  }
}
