import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../integrations/mail/mail.module';
import { InvitesModule } from '../invites/invites.module';
import { LinkModule } from '../link/link.module';
import { ShopsModule } from '../shops/shops.module';
import { AddressChangesController } from './address-changes.controller';
import { AddressChangesService } from './address-changes.service';
import { AgenciesController } from './agencies.controller';
import { AgenciesService } from './agencies.service';
import { AgencyTree } from './agency-tree';
import { AgencyUsersController } from './agency-users.controller';
import { AgencyUsersService } from './agency-users.service';
import { ClientShopListService } from './client-shop-list.service';
import { ClientShopsController } from './client-shops.controller';
import { ClientShopsService } from './client-shops.service';
import { ContactsService } from './contacts.service';
import { SubAgencyListService } from './sub-agency-list.service';

@Module({
  imports: [AccountsModule, InvitesModule, LinkModule, MailModule, ShopsModule],
  controllers: [
    AddressChangesController,
    AgenciesController,
    AgencyUsersController,
    ClientShopsController,
  ],
  providers: [
    AddressChangesService,
    AgenciesService,
    AgencyTree,
    AgencyUsersService,
    ClientShopListService,
    ClientShopsService,
    ContactsService,
    SubAgencyListService,
  ],
})
export class AgenciesModule {}
