import { Module } from '@nestjs/common';
import { GoogleModule } from '../integrations/google/google.module';
import { ShopsModule } from '../shops/shops.module';
import { ConsentService } from './consent.service';
import { LinkAccessService } from './link-access.service';
import { LinkHealthService } from './link-health.service';
import { LinkTicketsService } from './link-tickets.service';
import { LinkTokensService } from './link-tokens.service';
import { LinkController } from './link.controller';
import { LinkJobs } from './link.jobs';
import { LinkingService } from './linking.service';
import { PermissionJobs } from './permission.jobs';
import { TokenVault } from './token-vault';
import { UnlinkingService } from './unlinking.service';

@Module({
  imports: [GoogleModule, ShopsModule],
  controllers: [LinkController],
  providers: [
    ConsentService,
    LinkAccessService,
    LinkHealthService,
    LinkingService,
    LinkJobs,
    LinkTicketsService,
    LinkTokensService,
    PermissionJobs,
    TokenVault,
    UnlinkingService,
  ],
  exports: [LinkAccessService, LinkHealthService, UnlinkingService],
})
export class LinkModule {}
