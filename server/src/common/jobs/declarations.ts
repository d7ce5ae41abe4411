import { DiscoveryService } from '@nestjs/core';

/** Durable background work. A crash can run a job twice, so its handler must be safe to repeat. */
export interface JobKind<Data extends object = object> {
  name: string;
  /** How many run at once in one process. */
  concurrency?: number;
  /** While a job with this key waits or runs, another with the same key is dropped. */
  uniqueBy?(data: Data): string;
}

/** Something that happened. Each subscriber gets its own job, so the publisher knows none of them. */
export interface EventKind<Data extends object = object> {
  event: string;
  /** Never set: it only carries the type of the event's data. */
  data?: Data;
}

export interface Handling {
  job: JobKind;
  event?: string;
  cron?: string;
}

export const Handles = DiscoveryService.createDecorator<Handling>();

type HandlerDecorator<Data> = <Handler extends (data: Data) => Promise<void>>(
  target: object,
  method: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

export const OnJob = <Data extends object>(job: JobKind<Data>): HandlerDecorator<Data> =>
  Handles({ job });

export const OnEvent = <Data extends object>(
  { event }: EventKind<Data>,
  job: JobKind<Data>,
): HandlerDecorator<Data> => Handles({ job, event });

/** Runs on a schedule and acts on whatever is due by the `Clock`, so a missed run loses nothing. */
export const Sweep = (name: string, cron = '* * * * *'): HandlerDecorator<object> =>
  Handles({ job: { name, concurrency: 1, uniqueBy: () => name }, cron });
