import { Controller } from '@nestjs/common';
import { proxyApi } from '@shopbell/shared/api/proxy';
import { Access, type Caller, type ShopCaller } from '../common/http/access';
import { CalledBy, Serves } from '../common/http/route';
import { ProxyService } from './proxy.service';

@Controller()
export class ProxyController {
  constructor(private readonly proxies: ProxyService) {}

  @Serves(proxyApi.start, Access.shop('oversee'))
  start(@CalledBy() caller: ShopCaller) {
    return this.proxies.start(caller);
  }

  @Serves(proxyApi.end, Access.signedIn)
  end(@CalledBy() caller: Caller) {
    return this.proxies.end(caller);
  }
}
