import { Controller } from '@nestjs/common';
import { PageQuery } from '@shopbell/shared/api/page';
import { shopsApi } from '@shopbell/shared/api/shops';
import { Access, type Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { OpenShopsService } from './open-shops.service';

@Controller()
export class OpenShopsController {
  constructor(private readonly shops: OpenShopsService) {}

  @Serves(shopsApi.list, Access.signedIn)
  list(@CalledBy() caller: Caller, @Input() query: PageQuery) {
    return this.shops.list(caller, query);
  }
}
