import { Controller } from '@nestjs/common';
import {
  accountSettingsApi,
  DeletionInput,
  SupportMessageInput,
} from '@shopbell/shared/api/account-settings';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { DeletionService } from './deletion.service';
import { DevicesService } from './devices.service';
import { SupportService } from './support.service';

@Controller()
export class AccountSettingsController {
  constructor(
    private readonly devices: DevicesService,
    private readonly support: SupportService,
    private readonly deletion: DeletionService,
  ) {}

  @Serves(accountSettingsApi.devices, Access.accountHolder)
  listDevices(@CalledBy() caller: Caller, @Input() query: PageQuery) {
    return this.devices.list(caller, query);
  }

  @Serves(accountSettingsApi.logOutOthers, Access.accountHolder)
  logOutOthers(@CalledBy() caller: Caller) {
    return this.devices.logOutOthers(caller);
  }

  @Serves(accountSettingsApi.contactSupport, Access.signedIn, { rate: 'mail' })
  contactSupport(@CalledBy() caller: Caller, @Input() { message }: SupportMessageInput) {
    return this.support.forward(caller.userId, message);
  }

  @Serves(accountSettingsApi.deleteAccount, Access.accountHolder)
  deleteAccount(@CalledBy() caller: Caller, @Input() input: DeletionInput) {
    return this.deletion.deleteAccount(caller.userId, input);
  }
}
