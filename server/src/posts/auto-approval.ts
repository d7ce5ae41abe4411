import type { AutopilotEntity } from '../autopilot/entities/autopilot.entity';

export const mayPublishUnread = (settings: AutopilotEntity): boolean =>
  settings.postAuto && settings.postAutoApprove && settings.approveConfirmedAt !== null;
