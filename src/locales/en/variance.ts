export const variance = {} as const;
