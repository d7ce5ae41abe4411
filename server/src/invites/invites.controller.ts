import { Controller, Param } from '@nestjs/common';
import { invitesApi, JoinInput } from '@shopbell/shared/api/invites';
import { PageQuery } from '@shopbell/shared/api/page';
import { Access, type Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { JoiningService } from './joining.service';
import { PendingInvitesService } from './pending-invites.service';

@Controller()
export class InvitesController {
  constructor(
    private readonly joining: JoiningService,
    private readonly pending: PendingInvitesService,
  ) {}

  @Serves(invitesApi.join, Access.anyone, { rate: 'credentials' })
  join(@Input() input: JoinInput) {
    return this.joining.join(input);
  }

  @Serves(invitesApi.pending, Access.accountHolder)
  list(@CalledBy() caller: Caller, @Input() query: PageQuery) {
    return this.pending.list(caller.userId, query);
  }

  @Serves(invitesApi.accept, Access.accountHolder)
  accept(@CalledBy() caller: Caller, @Param('inviteId') inviteId: string) {
    return this.pending.accept(caller.userId, inviteId);
  }

  @Serves(invitesApi.decline, Access.accountHolder)
  decline(@CalledBy() caller: Caller, @Param('inviteId') inviteId: string) {
    return this.pending.decline(caller.userId, inviteId);
  }
}
