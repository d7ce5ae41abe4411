import { Controller } from '@nestjs/common';
import {
  autopilotApi,
  AutopilotChangesInput,
  type Autopilot,
} from '@shopbell/shared/api/autopilot';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AutopilotReports } from './autopilot-reports';
import { AutopilotSettingsService } from './autopilot-settings.service';
import type { AutopilotEntity } from './entities/autopilot.entity';

const present = ({ backfillSince, ...settings }: AutopilotEntity): Autopilot => ({
  ...settings,
  agreedAt: settings.agreedAt?.toISOString() ?? null,
  approveConfirmedAt: settings.approveConfirmedAt?.toISOString() ?? null,
});

@Controller()
export class AutopilotController {
  constructor(
    private readonly settings: AutopilotSettingsService,
    private readonly reports: AutopilotReports,
  ) {}

  @Serves(autopilotApi.read, Access.shop('manage'))
  async read(@CalledBy() caller: ShopCaller) {
    return present(await this.settings.get(caller.shopId));
  }

  @Serves(autopilotApi.update, Access.shop('manage'))
  async update(@CalledBy() caller: ShopCaller, @Input() changes: AutopilotChangesInput) {
    return present(await this.settings.update(caller, changes));
  }

  @Serves(autopilotApi.status, Access.shop('manage'))
  status(@CalledBy() caller: ShopCaller) {
    return this.reports.status(caller.shopId);
  }

  @Serves(autopilotApi.history, Access.shop('manage'))
  history(@CalledBy() caller: ShopCaller, @Input() page: PageQuery) {
    return this.reports.history(caller.shopId, page);
  }
}
