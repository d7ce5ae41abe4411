export const leadKinds = ['routes', 'calls'] as const;
