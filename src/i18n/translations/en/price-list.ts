export const priceList = {} as const;
