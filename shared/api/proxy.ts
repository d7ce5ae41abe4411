import { IdField } from '../input/fields';
import { post } from './endpoint';

/** An agency user acting as one shop. Its token opens that shop and nothing else. */
export interface ShopProxy {
  id: string;
  accessToken: string;
  shopId: string;
  shopName: string;
}

class ProxyInput {
  @IdField() shopId!: string;
}

export const proxyApi = {
  start: post('/proxy/start', ProxyInput).returns<ShopProxy>(),
  /** Takes the proxy's token, or the agency user's own from the same session. */
  end: post('/proxy/end').returnsNothing(),
};
