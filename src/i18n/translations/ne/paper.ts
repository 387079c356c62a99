import type { paper as english } from '../en/paper';
import type { Translation } from '../translation';

export const paper: Translation<typeof english> = {};
