import { Controller } from '@nestjs/common';
import {
  consultationApi,
  QuestionInput,
  type ChatProgress,
} from '@shopbell/shared/api/consultation';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type ShopCaller } from '../common/http/access';
import { Streams, WatchedBy, type Watcher } from '../common/http/event-stream';
import { CalledBy, Input, Serves } from '../common/http/route';
import { ChatHistory } from './chat-history';
import { ConsultationService } from './consultation.service';

@Controller()
export class ConsultationController {
  constructor(
    private readonly consultation: ConsultationService,
    private readonly history: ChatHistory,
  ) {}

  @Serves(consultationApi.ask, Access.shop('member'), { rate: 'ai' })
  @Streams()
  ask(
    @CalledBy() caller: ShopCaller,
    @Input() { message }: QuestionInput,
    @WatchedBy() watcher: Watcher<ChatProgress>,
  ) {
    return this.consultation.answer(caller, message, watcher);
  }

  @Serves(consultationApi.history, Access.shop('member'))
  readHistory(@CalledBy() caller: ShopCaller, @Input() page: PageQuery) {
    return this.history.page(caller, page);
  }

  @Serves(consultationApi.clear, Access.shop('member'))
  clear(@CalledBy() caller: ShopCaller) {
    return this.history.clear(caller);
  }
}
