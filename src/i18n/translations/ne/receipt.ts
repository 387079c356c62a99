import type { receipt as english } from '../en/receipt';
import type { Translation } from '../translation';

export const receipt: Translation<typeof english> = {};
