import { Controller, Param } from '@nestjs/common';
import { AddressInput } from '@shopbell/shared/api/accounts';
import {
  agenciesApi,
  AgencyNameInput,
  DirectoryQuery,
  NewAgencyInput,
} from '@shopbell/shared/api/agencies';
import { Access, type AgencyCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AgenciesService } from './agencies.service';
import { AgencyTree } from './agency-tree';
import { SubAgencyListService } from './sub-agency-list.service';

@Controller()
export class AgenciesController {
  constructor(
    private readonly tree: AgencyTree,
    private readonly subAgencies: SubAgencyListService,
    private readonly agencies: AgenciesService,
  ) {}

  @Serves(agenciesApi.own, Access.agencyUser)
  async own(@CalledBy() caller: AgencyCaller) {
    return { name: (await this.tree.get(caller.agencyId)).name };
  }

  @Serves(agenciesApi.list, Access.agencyUser)
  list(@CalledBy() caller: AgencyCaller, @Input() query: DirectoryQuery) {
    return this.subAgencies.list(caller.agencyId, query);
  }

  @Serves(agenciesApi.create, Access.agencyUser)
  create(@CalledBy() caller: AgencyCaller, @Input() input: NewAgencyInput) {
    return this.agencies.create(caller, input);
  }

  @Serves(agenciesApi.rename, Access.agencyUser)
  rename(
    @CalledBy() caller: AgencyCaller,
    @Param('subAgencyId') id: string,
    @Input() { name }: AgencyNameInput,
  ) {
    return this.agencies.rename(caller.agencyId, id, name);
  }

  @Serves(agenciesApi.readdress, Access.agencyUser)
  readdress(
    @CalledBy() caller: AgencyCaller,
    @Param('subAgencyId') id: string,
    @Input() { email }: AddressInput,
  ) {
    return this.agencies.readdressFirstUser(caller, id, email);
  }

  @Serves(agenciesApi.remove, Access.agencyUser)
  remove(@CalledBy() caller: AgencyCaller, @Param('subAgencyId') id: string) {
    return this.agencies.remove(caller.agencyId, id);
  }
}
