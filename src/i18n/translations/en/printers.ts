export const printers = {} as const;
