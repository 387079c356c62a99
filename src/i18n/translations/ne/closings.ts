import type { closings as english } from '../en/closings';
import type { Translation } from '../translation';

export const closings: Translation<typeof english> = {};
