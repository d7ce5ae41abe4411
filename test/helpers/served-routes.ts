import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { declarationOf } from '../../server/src/common/http/route';

/** Every handler that Nest serves, whether or not it was declared with `Serves`. */
export function servedRoutes(app) {
  return app
    .get(DiscoveryService)
    .getControllers()
    .flatMap(({ metatype: { prototype } }) =>
      new MetadataScanner().getAllMethodNames(prototype).map(name => prototype[name]),
    )
    .filter(handler => Reflect.hasMetadata('path', handler))
    .map(handler => {
      const declaration = declarationOf(handler);
      if (!declaration) throw new Error(`The handler ${handler.name} does not say who may call it`);
      return {
        ...declaration,
        name: `${declaration.endpoint.method} ${declaration.endpoint.path}`,
      };
    });
}
