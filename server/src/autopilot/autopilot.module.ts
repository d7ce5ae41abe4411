import { Module } from '@nestjs/common';
import { AutopilotSettingsService } from './autopilot-settings.service';
import { AutopilotController } from './autopilot.controller';

@Module({
  controllers: [AutopilotController],
  providers: [AutopilotSettingsService],
  exports: [AutopilotSettingsService],
})
export class AutopilotModule {}
