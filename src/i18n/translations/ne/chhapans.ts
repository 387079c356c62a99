import type { chhapans as english } from '../en/chhapans';
import type { Translation } from '../translation';

export const chhapans: Translation<typeof english> = {};
