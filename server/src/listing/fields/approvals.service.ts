import { Injectable } from '@nestjs/common';
import {
  listingErrors,
  simpleFields,
  type ApprovalInput,
  type PostalAddress,
  type SpecialDayInput,
} from '@shopbell/shared/api/listing';
import type { SpecialDay } from '@shopbell/shared/listing/hours';
import { listingProblems } from '@shopbell/shared/listing/problems';
import type { ListingField } from '@shopbell/shared/listing/values';
import type { Day } from '@shopbell/shared/numbers/calendar';
import { AppError } from '../../common/app-error';
import type { ShopCaller } from '../../common/http/access';
import {
  addressPatch,
  agreeOn,
  categoryPatch,
  fieldPatch,
  specialDayPatch,
  type WireListing,
} from '../../integrations/google/listing-fields';
import { ChangeLog } from '../changes/change-log';
import { ListingFacts } from '../listing-facts';
import { withStorefront } from '../refusals';
import { FieldWriter } from './field-writer';
import { formatPhone } from './phone';

@Injectable()
export class ApprovalsService {
  constructor(
    private readonly facts: ListingFacts,
    private readonly writer: FieldWriter,
    private readonly changes: ChangeLog,
  ) {}

  async approve(caller: ShopCaller, input: ApprovalInput): Promise<void> {
    const [field, another] = simpleFields.filter(name => name in input);
    const value = field && input[field];
    if (!field || another || value === undefined) throw new AppError(listingErrors.one_field_only);
    await this.push(caller, field, current => {
      const phone = input.phone && formatPhone(input.phone, current.storefrontAddress?.regionCode);
      return fieldPatch(current, field, phone ?? value);
    });
  }

  approveAddress(caller: ShopCaller, address: PostalAddress): Promise<void> {
    return this.push(caller, 'address', current => addressPatch(withStorefront(current), address));
  }

  approveCategory(caller: ShopCaller, categoryId: string): Promise<void> {
    return this.push(caller, 'category', current => categoryPatch(current, categoryId));
  }

  async setSpecialDay(caller: ShopCaller, input: SpecialDayInput): Promise<void> {
    const { date, closed, periods = [] } = input;
    if (date < (await this.facts.today(caller.shopId))) {
      throw AppError.invalid({ date: listingProblems.pastDate });
    }
    if (!closed && periods.length === 0)
      throw AppError.invalid({ periods: listingProblems.noHours });
    await this.pushDay(caller, { date, closed, periods });
  }

  clearSpecialDay(caller: ShopCaller, date: Day): Promise<void> {
    return this.pushDay(caller, { date, closed: false, periods: [] });
  }

  private pushDay(caller: ShopCaller, day: SpecialDay): Promise<void> {
    return this.push(caller, 'specialDays', current => specialDayPatch(current, day));
  }

  private push(
    caller: ShopCaller,
    field: ListingField,
    patchFor: (current: WireListing) => WireListing,
  ): Promise<void> {
    return this.writer.write(caller.shopId, field, ({ current, googleEdits }) => {
      const patch = patchFor(current);
      const isAlreadyFixed =
        agreeOn(field, patch, current) && !googleEdits.some(edit => edit.field === field);
      if (isAlreadyFixed) return null;
      return { patch, record: written => this.changes.recordEdit(caller, field, current, written) };
    });
  }
}
