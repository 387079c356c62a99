import type { FileToPick } from './phone';

export function createCsvFile(lines: string[], encoding: BufferEncoding = 'utf8'): FileToPick {
  const buffer = Buffer.from(`\ufeff${lines.join('\r\n')}`, encoding);
  return { name: 'members-2083.csv', mimeType: 'text/csv', buffer };
}
