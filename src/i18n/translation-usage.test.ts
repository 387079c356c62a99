import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './translations/en';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const PLACEHOLDER_PATTERN = /\$\{.*?\}/g;

/** Omits arrays, such as the month names, which the formatter reads without a key. */
function listKeys(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([name, child]) => {
    if (typeof child === 'string') return prefix + name.replace(PLURAL_SUFFIX_PATTERN, '');
    return Array.isArray(child) ? [] : listKeys(child, `${prefix}${name}.`);
  });
}

function readSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|translations/.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

/** Turns each template such as `sync.reasons.${reason}` into a pattern of the keys it can yield. */
function listKeyPatterns(source: string): RegExp[] {
  return (source.match(/(?<=`)(?:[\w.]|\$\{[^`}]*\})+(?=`)/g) ?? [])
    .map((template) => template.replace(PLACEHOLDER_PATTERN, '*'))
    .filter((template) => template.includes('*') && /\w\.|\.\w/.test(template))
    .map((template) => template.replace(/\./g, '\\.').replace(/^\*/, '.+').replace(/\*/g, '\\w+'))
    .map((pattern) => new RegExp(`^${pattern}$`));
}

it('uses every translation key', () => {
  const source = readSource();
  const patterns = listKeyPatterns(source);

  const unusedKeys = listKeys(en).filter(
    (key) =>
      !source.includes(`'${key}'`) &&
      !source.includes(`"${key}"`) &&
      !patterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
