import type { Report } from './report';

/** Something that people want done, and go on asking for as the app lets them. */
export interface Errand {
  name: string;
  /** False if it never came to an end. */
  carryOut(): Promise<boolean>;
  /** Compares what people were told, what the server shows and what Google holds. */
  audit(report: Report): Promise<void>;
}
