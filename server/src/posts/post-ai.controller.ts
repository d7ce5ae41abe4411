import { Controller, Param } from '@nestjs/common';
import type { DraftProgress } from '@shopbell/shared/api/drafts';
import { IllustrationInput, PostDraftInput, postsApi } from '@shopbell/shared/api/posts';
import { Access, type Caller } from '../common/http/access';
import { Streams, WatchedBy, type Watcher } from '../common/http/event-stream';
import { CalledBy, Input, Serves } from '../common/http/route';
import { IllustrationEntity } from './entities/illustration.entity';
import { IllustrationsService } from './illustrations/illustrations.service';
import { PostWriter } from './writing/post-writer';

@Controller()
export class PostAiController {
  constructor(
    private readonly writer: PostWriter,
    private readonly illustrations: IllustrationsService,
  ) {}

  @Serves(postsApi.draft, Access.shop('posts'), { rate: 'ai' })
  @Streams()
  async draft(
    @CalledBy() { language }: Caller,
    @Input() input: PostDraftInput,
    @WatchedBy() watcher: Watcher<DraftProgress>,
  ) {
    return { text: await this.writer.draft({ lang: language, ...input }, watcher) };
  }

  @Serves(postsApi.illustrate, Access.shop('posts'), { rate: 'ai' })
  illustrate(@Input() input: IllustrationInput) {
    return this.illustrations.order(input);
  }

  @Serves(postsApi.readIllustration, Access.shopOf(IllustrationEntity, 'posts'))
  readIllustration(@CalledBy() { language }: Caller, @Param('illustrationId') id: string) {
    return this.illustrations.read(id, language);
  }
}
