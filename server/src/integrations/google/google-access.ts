/** Leave to call Google as one of its users. */
export interface GoogleAccess {
  /** An access token other than `rejected`, which Google has just turned down. */
  token(rejected?: string): Promise<string>;
  /**
   * Set when a person waits, as a time of `performance.now()`.
   * Their calls go ahead of background work, and all of them end by then.
   */
  deadline?: number;
  /** Told when Google turns down a call although its token is fresh. */
  onDenied?: () => Promise<void>;
}

export interface LocationAccess extends GoogleAccess {
  accountId: string;
  locationId: string;
}
