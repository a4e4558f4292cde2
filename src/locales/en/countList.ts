export const countList = {} as const;
