import type { priceList as english } from '../en/price-list';
import type { Translation } from '../translation';

export const priceList: Translation<typeof english> = {};
