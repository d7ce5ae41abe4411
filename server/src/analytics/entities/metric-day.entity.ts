import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Only days with some activity are stored: Google's zeros may be days that it has yet to report. */
@Entity('metric_days')
export class MetricDayEntity {
  @PrimaryColumn('uuid') shopId!: string;
  @PrimaryColumn('date') date!: string;
  @Column('integer') views!: number;
  /** The rest of the views came from Search. */
  @Column('integer') mapsViews!: number;
  @Column('integer') calls!: number;
  @Column('integer') routes!: number;
  @Column('integer') web!: number;
}
