export const memberImport = {} as const;
