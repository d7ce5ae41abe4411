import { Controller, Param } from '@nestjs/common';
import { changesApi } from '@shopbell/shared/api/listing';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Input, Serves } from '../../common/http/route';
import { FieldChangeEntity } from '../entities/field-change.entity';
import { ChangesService } from './changes.service';

@Controller()
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  @Serves(changesApi.list, Access.shop('manage'))
  list(@CalledBy() { shopId }: ShopCaller, @Input() query: PageQuery) {
    return this.changes.page(shopId, query);
  }

  @Serves(changesApi.revert, Access.shopOf(FieldChangeEntity, 'manage'))
  revert(@CalledBy() caller: ShopCaller, @Param('changeId') changeId: string) {
    return this.changes.decide(caller, changeId, 'reverted');
  }

  @Serves(changesApi.accept, Access.shopOf(FieldChangeEntity, 'manage'))
  accept(@CalledBy() caller: ShopCaller, @Param('changeId') changeId: string) {
    return this.changes.decide(caller, changeId, 'accepted');
  }
}
