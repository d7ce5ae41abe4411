import { Controller } from '@nestjs/common';
import {
  notificationsApi,
  type CollectInput,
  type LiveSignal,
  type SeenInput,
} from '@shopbell/shared/api/notifications';
import type { PageQuery } from '@shopbell/shared/api/page';
import { Access, type Caller } from '../common/http/access';
import { Streams, WatchedBy, type Watcher } from '../common/http/event-stream';
import { CalledBy, Input, Serves } from '../common/http/route';
import { InboxService } from './inbox.service';
import { LiveService } from './live.service';

@Controller()
export class NotificationsController {
  constructor(
    private readonly inbox: InboxService,
    private readonly live: LiveService,
  ) {}

  @Serves(notificationsApi.list, Access.signedIn)
  list(@CalledBy() caller: Caller, @Input() query: PageQuery) {
    return this.inbox.list(caller, query);
  }

  @Serves(notificationsApi.unseen, Access.signedIn)
  async unseen(@CalledBy() caller: Caller) {
    return { count: await this.inbox.countUnseen(caller) };
  }

  @Serves(notificationsApi.markSeen, Access.signedIn)
  markSeen(@CalledBy() caller: Caller, @Input() { id }: SeenInput) {
    return this.inbox.markSeen(caller, id);
  }

  @Serves(notificationsApi.collect, Access.listener)
  async collect(@CalledBy() caller: Caller, @Input() { deviceId }: CollectInput) {
    return { items: await this.inbox.collect(caller, deviceId) };
  }

  @Streams()
  @Serves(notificationsApi.listen, Access.listener)
  async listen(@CalledBy() caller: Caller, @WatchedBy() watcher: Watcher<LiveSignal>) {
    await this.live.follow(caller, watcher);
    return {};
  }
}
