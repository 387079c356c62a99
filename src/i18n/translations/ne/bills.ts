import type { bills as english } from '../en/bills';
import type { Translation } from '../translation';

export const bills: Translation<typeof english> = {};
