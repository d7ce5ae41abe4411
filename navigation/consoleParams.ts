import type { StackParams } from './types';

export type ConsoleTabParams = Record<'Shops' | 'SubAgencies' | 'Users' | 'Skin', undefined>;

/** The console's tabs, and the two screens that it shares with a shop's stacks. */
export type ConsoleParams = { Console: undefined } & Pick<StackParams, 'Staff' | 'Settings'>;
