export const chhapans = {} as const;
