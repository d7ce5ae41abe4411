import { Optional, TextField, WholeNumberField } from '../input/fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export class PageQuery {
  @Optional() @TextField({ max: 200 }) cursor?: string;
  @Optional() @WholeNumberField({ min: 1, max: MAX_PAGE_SIZE }) limit?: number;
}
