export const erp = {} as const;
