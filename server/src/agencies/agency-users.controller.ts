import { Controller, Param } from '@nestjs/common';
import { AddressInput } from '@shopbell/shared/api/accounts';
import { agencyUsersApi, DirectoryQuery } from '@shopbell/shared/api/agencies';
import { Access, type AgencyCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AgencyUsersService } from './agency-users.service';

@Controller()
export class AgencyUsersController {
  constructor(private readonly users: AgencyUsersService) {}

  @Serves(agencyUsersApi.list, Access.agencyUser)
  list(@CalledBy() caller: AgencyCaller, @Input() query: DirectoryQuery) {
    return this.users.list(caller.agencyId, query);
  }

  @Serves(agencyUsersApi.invite, Access.agencyUser)
  invite(@CalledBy() caller: AgencyCaller, @Input() { email }: AddressInput) {
    return this.users.invite(caller, email);
  }

  @Serves(agencyUsersApi.readdress, Access.agencyUser, { rate: 'mail' })
  readdress(
    @CalledBy() caller: AgencyCaller,
    @Param('agencyUserId') id: string,
    @Input() { email }: AddressInput,
  ) {
    return this.users.readdress(caller, id, email);
  }

  @Serves(agencyUsersApi.remove, Access.agencyUser)
  remove(@CalledBy() caller: AgencyCaller, @Param('agencyUserId') id: string) {
    return this.users.remove(caller.agencyId, id);
  }
}
