import { Controller } from '@nestjs/common';
import { AddressInput } from '@shopbell/shared/api/accounts';
import { PageQuery } from '@shopbell/shared/api/page';
import { staffApi, StaffInput } from '@shopbell/shared/api/staff';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AdministeredShops } from './administered-shops';
import { StaffRoster } from './staff-roster';
import { StaffService } from './staff.service';

@Controller()
export class StaffController {
  constructor(
    private readonly staff: StaffService,
    private readonly roster: StaffRoster,
    private readonly administered: AdministeredShops,
  ) {}

  @Serves(staffApi.list, Access.shop('administer'))
  list(@CalledBy() caller: ShopCaller, @Input() query: PageQuery) {
    return this.roster.list(caller, query);
  }

  @Serves(staffApi.shopChoices, Access.shop('administer'))
  async shopChoices(@CalledBy() caller: ShopCaller) {
    return { shops: await this.administered.of(caller) };
  }

  @Serves(staffApi.add, Access.shop('administer'))
  add(@CalledBy() caller: ShopCaller, @Input() input: StaffInput) {
    return this.staff.add(caller, input);
  }

  @Serves(staffApi.change, Access.shop('administer'))
  change(@CalledBy() caller: ShopCaller, @Input() input: StaffInput) {
    return this.staff.change(caller, input);
  }

  @Serves(staffApi.resendInvite, Access.shop('administer'))
  resendInvite(@CalledBy() caller: ShopCaller, @Input() { email }: AddressInput) {
    return this.staff.resendInvite(caller, email);
  }

  @Serves(staffApi.remove, Access.shop('administer'))
  remove(@CalledBy() caller: ShopCaller, @Input() { email }: AddressInput) {
    return this.staff.remove(caller.shopId, email);
  }
}
