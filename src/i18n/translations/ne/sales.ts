import type { sales as english } from '../en/sales';
import type { Translation } from '../translation';

export const sales: Translation<typeof english> = {};
