/** Zeros where the service reports none. */
export interface Usage {
  promptTokens: number;
  completionTokens: number;
}

export const noUsage: Usage = { promptTokens: 0, completionTokens: 0 };
