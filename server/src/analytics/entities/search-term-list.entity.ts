import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SearchTerm } from '@shopbell/shared/api/analytics';
import type { Span } from '@shopbell/shared/numbers/calendar';
import type { RangeMonths } from '@shopbell/shared/numbers/ranges';

/** One list per range, because months with hidden counts cannot be added up afterwards. */
@Entity('search_term_lists')
export class SearchTermListEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @PrimaryColumn('smallint') months!: RangeMonths;
  @Column('jsonb') range!: Span;
  @Column('jsonb') terms!: SearchTerm[];
  @Column('timestamptz') fetchedAt!: Date;
}
