import { Module } from '@nestjs/common';
import { AiModule } from '../integrations/ai/ai.module';
import { MediaModule } from '../media/media.module';
import { ShopsModule } from '../shops/shops.module';
import { SkinDesigner } from './skin-designer';
import { SkinsController } from './skins.controller';
import { SkinsService } from './skins.service';

@Module({
  imports: [AiModule, MediaModule, ShopsModule],
  controllers: [SkinsController],
  providers: [SkinsService, SkinDesigner],
})
export class SkinsModule {}
