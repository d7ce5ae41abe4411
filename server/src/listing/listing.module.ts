import { Module } from '@nestjs/common';
import { DraftsModule } from '../drafts/drafts.module';
import { GoogleListings } from '../integrations/google/google-listings';
import { GoogleMenus } from '../integrations/google/google-menus';
import { GoogleModule } from '../integrations/google/google.module';
import { LinkModule } from '../link/link.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ShopsModule } from '../shops/shops.module';
import { ChangeLog } from './changes/change-log';
import { ChangesController } from './changes/changes.controller';
import { ChangesService } from './changes/changes.service';
import { ApprovalsService } from './fields/approvals.service';
import { DescriptionWriter } from './fields/description-writer';
import { FieldWriter } from './fields/field-writer';
import { ListingController } from './fields/listing.controller';
import { ListingService } from './fields/listing.service';
import { LookupsService } from './fields/lookups.service';
import { ListingFacts } from './listing-facts';
import { MenuMirror } from './menu/menu-mirror';
import { MenuPublisher } from './menu/menu-publisher';
import { MenuController } from './menu/menu.controller';
import { MenuService } from './menu/menu.service';
import { ListingMirror } from './sync/listing-mirror';
import { ListingSyncJobs } from './sync/listing-sync.jobs';
import { ListingTurns } from './sync/listing-turns';

@Module({
  imports: [GoogleModule, ShopsModule, LinkModule, DraftsModule, NotificationsModule],
  controllers: [ListingController, ChangesController, MenuController],
  providers: [
    GoogleListings,
    GoogleMenus,
    ListingFacts,
    ListingTurns,
    ListingMirror,
    ListingSyncJobs,
    ListingService,
    LookupsService,
    FieldWriter,
    ApprovalsService,
    DescriptionWriter,
    ChangeLog,
    ChangesService,
    MenuService,
    MenuMirror,
    MenuPublisher,
  ],
  exports: [ListingFacts],
})
export class ListingModule {}
