import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { Handles, type Handling } from './declarations';

type Run = (data: object) => Promise<void>;

export interface JobHandler extends Handling {
  run: Run;
}

/** Finds the methods that features have marked with `OnJob`, `OnEvent` or `Sweep`. */
@Injectable()
export class JobHandlers {
  private found?: JobHandler[];

  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  all(): JobHandler[] {
    return (this.found ??= this.discover());
  }

  sweeps(): (JobHandler & { cron: string })[] {
    return this.all().flatMap(({ cron, ...handler }) => (cron ? [{ ...handler, cron }] : []));
  }

  private discover(): JobHandler[] {
    return this.discovery.getProviders().flatMap(provider => {
      const instance = provider.instance as Record<string, Run> | undefined;
      if (!instance || !provider.metatype) return [];
      return this.scanner
        .getAllMethodNames(Object.getPrototypeOf(instance) as object)
        .flatMap(method => {
          const handling = this.discovery.getMetadataByDecorator(Handles, provider, method);
          const run = instance[method]?.bind(instance);
          return handling && run ? [{ ...handling, run }] : [];
        });
    });
  }
}
