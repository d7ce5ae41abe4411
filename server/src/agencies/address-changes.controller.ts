import { Controller } from '@nestjs/common';
import { addressChangeApi, AddressCodeInput } from '@shopbell/shared/api/agencies';
import { Access, type Caller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { AddressChangesService } from './address-changes.service';

@Controller()
export class AddressChangesController {
  constructor(private readonly changes: AddressChangesService) {}

  @Serves(addressChangeApi.read, Access.accountHolder)
  async read(@CalledBy() { userId }: Caller) {
    return { requested: await this.changes.requestedOf(userId) };
  }

  @Serves(addressChangeApi.confirm, Access.accountHolder, { rate: 'credentials' })
  confirm(@CalledBy() { userId }: Caller, @Input() { code }: AddressCodeInput) {
    return this.changes.confirm(userId, code);
  }

  @Serves(addressChangeApi.decline, Access.accountHolder)
  decline(@CalledBy() { userId }: Caller) {
    return this.changes.withdraw({ userId });
  }
}
