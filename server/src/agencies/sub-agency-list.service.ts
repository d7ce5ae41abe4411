import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import type { DirectoryQuery, SubAgency } from '@shopbell/shared/api/agencies';
import type { Page } from '@shopbell/shared/api/page';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { Database } from '../common/database/database';
import { InviteEntity } from '../invites/entities/invite.entity';
import { ContactsService } from './contacts.service';
import { directoryPage } from './directory-page';

const WITH_COUNTS = `
  SELECT id, name,
    (SELECT count(*) FROM users WHERE "agencyId" = listed.id) AS "userCount",
    (SELECT count(*) FROM shops JOIN agencies keeper ON keeper.id = shops."agencyId"
     WHERE keeper.id = listed.id OR keeper."ancestorIds" @> ARRAY[listed.id]) AS "shopCount"
  FROM agencies listed WHERE id = ANY($1) ORDER BY array_position($1, id)`;

@Injectable()
export class SubAgencyListService {
  constructor(
    private readonly database: Database,
    private readonly contacts: ContactsService,
  ) {}

  async list(parentId: string, query: DirectoryQuery): Promise<Page<SubAgency>> {
    const children = this.database
      .repository(AgencyEntity)
      .createQueryBuilder('agency')
      .where({ parentId });
    const page = await directoryPage(children, 'agency.name', query);
    const ids = page.items.map(({ id }) => id);
    const counted = await this.database.rows<Omit<SubAgency, 'firstUser'>>(WITH_COUNTS, [ids]);
    const invites = await this.database.repository(InviteEntity).findBy({ agencyId: In(ids) });

    const items = counted.map(agency => {
      const invite =
        agency.userCount === 0 && invites.find(({ agencyId }) => agencyId === agency.id);
      return { ...agency, firstUser: invite ? this.contacts.invited(invite) : null };
    });
    return { ...page, items };
  }
}
