import { Injectable } from '@nestjs/common';
import {
  skinErrors,
  type Skin,
  type SkinInput,
  type SkinSettings,
} from '@shopbell/shared/api/skins';
import { unreadableColor } from '@shopbell/shared/skins/colors';
import { presentSkin } from '@shopbell/shared/skins/present-skin';
import { AgencyEntity } from '../accounts/entities/agency.entity';
import { AppError } from '../common/app-error';
import { Database } from '../common/database/database';
import { ImageStore } from '../media/image-store';
import { SkinEntity } from './entities/skin.entity';

@Injectable()
export class SkinsService {
  constructor(
    private readonly database: Database,
    private readonly images: ImageStore,
  ) {}

  /** The agency's own skin, or else that of its nearest ancestor with one. */
  async inEffectFor(agencyId: string | null): Promise<Skin | null> {
    if (!agencyId) return null;
    const { name, parentId } = await this.agency(agencyId);
    const own = await this.ownOf(agencyId);
    return own ? presentSkin(own, name, id => this.images.urlOf(id)) : this.inEffectFor(parentId);
  }

  async settingsOf(agencyId: string): Promise<SkinSettings> {
    const { name, parentId } = await this.agency(agencyId);
    return {
      agencyName: name,
      own: await this.ownOf(agencyId),
      inherited: await this.inEffectFor(parentId),
    };
  }

  async save(agencyId: string, skin: SkinInput): Promise<SkinSettings> {
    if (unreadableColor(skin.colors)) throw AppError.onField('colors', skinErrors.skin_unreadable);
    await this.database.transaction(async () => {
      await this.images.keepFor(agencyId, { agencyId }, skin.bannerIds.concat(skin.logoId ?? []));
      await this.database.repository(SkinEntity).save({ ...skin, ownerAgencyId: agencyId });
    });
    return this.settingsOf(agencyId);
  }

  async revert(agencyId: string): Promise<SkinSettings> {
    await this.database.transaction(async () => {
      await this.images.keepFor(agencyId, { agencyId }, []);
      await this.database.repository(SkinEntity).delete(agencyId);
    });
    return this.settingsOf(agencyId);
  }

  private async ownOf(agencyId: string): Promise<SkinInput | null> {
    const row = await this.database.repository(SkinEntity).findOneBy({ ownerAgencyId: agencyId });
    if (!row) return null;
    const { ownerAgencyId, ...skin } = row;
    return skin;
  }

  private agency(id: string): Promise<AgencyEntity> {
    return this.database.repository(AgencyEntity).findOneByOrFail({ id });
  }
}
