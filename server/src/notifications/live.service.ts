import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { PgBoss } from 'pg-boss';
import {
  concatMap,
  filter,
  fromEvent,
  interval,
  map,
  merge,
  of,
  ReplaySubject,
  Subject,
  takeUntil,
  takeWhile,
  timer,
} from 'rxjs';
import type { LiveSignal } from '@shopbell/shared/api/notifications';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { StandingService } from '../access/standing.service';
import { Database } from '../common/database/database';
import type { Caller } from '../common/http/access';
import type { Watcher } from '../common/http/event-stream';

const CHANNEL = 'shopbell_notifications';
/** Less than the 20 seconds of silence after which the app gives a stream up. */
const HEARTBEAT = 15 * SECOND;
/** The app then connects again, and has to show a live token. */
const STREAM_LIFETIME = 10 * MINUTE;

/** Tells open apps when to collect. The word travels through PostgreSQL, and so to every process. */
@Injectable()
export class LiveService implements OnModuleInit, OnModuleDestroy {
  private readonly rungUsers = new Subject<string>();
  private readonly reconnections = new Subject<void>();
  private readonly shutdown = new ReplaySubject<void>();
  private listening?: { close(): Promise<void> };

  constructor(
    private readonly boss: PgBoss,
    private readonly database: Database,
    private readonly standings: StandingService,
  ) {}

  /** Inside a transaction, it is heard once that commits. */
  async ring(userId: string): Promise<void> {
    await this.database.execute('SELECT pg_notify($1, $2)', [CHANNEL, userId]);
  }

  async follow(caller: Caller, { signal, report }: Watcher<LiveSignal>): Promise<void> {
    signal.throwIfAborted();
    const claims = { sessionId: caller.sessionId, proxyId: caller.proxy?.id };
    await this.signalsFor(caller)
      .pipe(
        concatMap(async next => ((await this.standings.observe(claims)) ? next : undefined)),
        takeWhile(next => next !== undefined),
        takeUntil(merge(fromEvent(signal, 'abort'), timer(STREAM_LIFETIME), this.shutdown)),
      )
      .forEach(report);
  }

  async onModuleInit(): Promise<void> {
    this.listening = await this.boss.getDb().listen?.(
      CHANNEL,
      userId => this.rungUsers.next(userId),
      () => this.reconnections.next(),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.next();
    await this.listening?.close();
  }

  /** A ring may have been missed before the stream began, or while the database was away. */
  private signalsFor({ userId }: Caller) {
    const rings = this.rungUsers.pipe(filter(rung => rung === userId));
    return merge(
      merge(of('began'), this.reconnections, rings).pipe(map((): LiveSignal => 'collect')),
      interval(HEARTBEAT).pipe(map((): LiveSignal => 'heartbeat')),
    );
  }
}
