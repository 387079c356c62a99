import type { office as english } from '../en/office';
import type { Translation } from '../translation';

export const office: Translation<typeof english> = {};
