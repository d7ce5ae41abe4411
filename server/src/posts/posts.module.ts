import { Module } from '@nestjs/common';
import { AutopilotModule } from '../autopilot/autopilot.module';
import { DraftsModule } from '../drafts/drafts.module';
import { ImageClient } from '../integrations/ai/image-client';
import { GooglePosts } from '../integrations/google/google-posts';
import { GoogleModule } from '../integrations/google/google.module';
import { LinkModule } from '../link/link.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ShopsModule } from '../shops/shops.module';
import { IllustrationsService } from './illustrations/illustrations.service';
import { PostAiController } from './post-ai.controller';
import { PostStore } from './post-store';
import { PostsController } from './posts.controller';
import { PostsJobs } from './posts.jobs';
import { PostsService } from './posts.service';
import { PostMirror } from './publishing/post-mirror';
import { PostPublisher } from './publishing/post-publisher';
import { PostSyncLog } from './publishing/post-sync-log';
import { PostWriter } from './writing/post-writer';
import { WeeklyPosts } from './writing/weekly-posts';

@Module({
  imports: [
    GoogleModule,
    ShopsModule,
    LinkModule,
    DraftsModule,
    NotificationsModule,
    AutopilotModule,
    MediaModule,
  ],
  controllers: [PostsController, PostAiController],
  providers: [
    GooglePosts,
    ImageClient,
    PostStore,
    PostSyncLog,
    PostMirror,
    PostPublisher,
    PostsService,
    PostWriter,
    WeeklyPosts,
    IllustrationsService,
    PostsJobs,
  ],
})
export class PostsModule {}
