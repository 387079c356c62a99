import type { memberImport as english } from '../en/member-import';
import type { Translation } from '../translation';

export const memberImport: Translation<typeof english> = {};
