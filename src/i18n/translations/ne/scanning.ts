import type { scanning as english } from '../en/scanning';
import type { Translation } from '../translation';

export const scanning: Translation<typeof english> = {};
