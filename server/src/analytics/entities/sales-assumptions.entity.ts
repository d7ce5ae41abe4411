import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sales_assumptions')
export class SalesAssumptionsEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @Column('integer') averageSpend!: number;
  /** The shop's currency when the spend was saved. */
  @Column('text') currency!: string;
  /** 295 is 29.5%. */
  @Column('smallint') conversionTenths!: number;
}
