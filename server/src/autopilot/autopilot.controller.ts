import { Controller } from '@nestjs/common';
import {
  autopilotApi,
  AutopilotChangesInput,
  type Autopilot,
} from '@shopbell/shared/api/autopilot';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Route } from '../common/http/route';
import { AutopilotSettingsService } from './autopilot-settings.service';
import type { AutopilotEntity } from './entities/autopilot.entity';

const present = ({ backfillSince, ...settings }: AutopilotEntity): Autopilot => ({
  ...settings,
  agreedAt: settings.agreedAt?.toISOString() ?? null,
  approveConfirmedAt: settings.approveConfirmedAt?.toISOString() ?? null,
});

@Controller()
export class AutopilotController {
  constructor(private readonly settings: AutopilotSettingsService) {}

  @Route(autopilotApi.read, Access.shop('manage'))
  async read(@CalledBy() caller: ShopCaller) {
    return present(await this.settings.get(caller.shopId));
  }

  @Route(autopilotApi.update, Access.shop('manage'))
  async update(@CalledBy() caller: ShopCaller, @Input() changes: AutopilotChangesInput) {
    return present(await this.settings.update(caller, changes));
  }
}
