import type { StackParams, TabParams } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams, TabParams {}
  }
}
