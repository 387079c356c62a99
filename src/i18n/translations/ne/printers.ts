import type { printers as english } from '../en/printers';
import type { Translation } from '../translation';

export const printers: Translation<typeof english> = {};
