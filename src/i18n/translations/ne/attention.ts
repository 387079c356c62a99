import type { attention as english } from '../en/attention';
import type { Translation } from '../translation';

export const attention: Translation<typeof english> = {};
