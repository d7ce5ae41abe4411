import { Injectable } from '@nestjs/common';
import { SECOND } from '@shopbell/shared/durations';
import { Jobs } from '../common/jobs/jobs';
import type { LocationAccess } from '../integrations/google/google-access';
import { LinkTokensService } from './link-tokens.service';
import { checkPermissionJob } from './permission.jobs';

/** Leaves time to answer inside the app's 20-second timeout. */
const LONGEST_WAIT = 16 * SECOND;

/**
 * What features hand to the Google clients in order to act for a shop.
 * A shop that is unlinked, or whose tokens Google has refused, fails with `needs_relink`.
 */
@Injectable()
export class LinkAccessService {
  constructor(
    private readonly jobs: Jobs,
    private readonly tokens: LinkTokensService,
  ) {}

  async forJob(shopId: string): Promise<LocationAccess> {
    return {
      ...this.tokens.accessThrough(await this.tokens.usableLink(shopId)),
      onDenied: () => this.jobs.enqueue(checkPermissionJob, { shopId }),
    };
  }

  /** Ask once per request: all the calls made with the answer share one deadline. */
  async forPerson(shopId: string): Promise<LocationAccess> {
    return { deadline: performance.now() + LONGEST_WAIT, ...(await this.forJob(shopId)) };
  }
}
