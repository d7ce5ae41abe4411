import { Controller, Param } from '@nestjs/common';
import { menuApi, MenuItemInput, MenuItemsInput } from '@shopbell/shared/api/menu';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Input, Serves } from '../../common/http/route';
import { MenuItemEntity } from '../entities/menu-item.entity';
import { MenuPublisher } from './menu-publisher';
import { MenuService } from './menu.service';

const ofShop = Access.shop('shopInfo.menu');
const ofItem = Access.shopOf(MenuItemEntity, 'shopInfo.menu');

@Controller()
export class MenuController {
  constructor(
    private readonly menu: MenuService,
    private readonly publisher: MenuPublisher,
  ) {}

  @Serves(menuApi.list, ofShop)
  list(@CalledBy() { shopId }: ShopCaller, @Input() query: PageQuery) {
    return this.menu.page(shopId, query);
  }

  @Serves(menuApi.status, ofShop)
  status(@CalledBy() { shopId }: ShopCaller) {
    return this.menu.status(shopId);
  }

  @Serves(menuApi.add, ofShop)
  add(@CalledBy() caller: ShopCaller, @Input() input: MenuItemInput) {
    return this.menu.add(caller, input);
  }

  @Serves(menuApi.addMany, ofShop)
  async addMany(@CalledBy() caller: ShopCaller, @Input() { items }: MenuItemsInput) {
    return { items: await this.menu.addMany(caller, items) };
  }

  @Serves(menuApi.update, ofItem)
  update(
    @CalledBy() caller: ShopCaller,
    @Param('menuItemId') menuItemId: string,
    @Input() input: MenuItemInput,
  ) {
    return this.menu.update(caller, menuItemId, input);
  }

  @Serves(menuApi.remove, ofItem)
  remove(@CalledBy() { shopId }: ShopCaller, @Param('menuItemId') menuItemId: string) {
    return this.menu.remove(shopId, menuItemId);
  }

  @Serves(menuApi.approve, ofShop)
  async approve(@CalledBy() caller: ShopCaller) {
    await this.publisher.publish(caller.shopId);
    return this.status(caller);
  }
}
