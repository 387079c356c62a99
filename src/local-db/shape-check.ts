/**
 * Checks that a parsed value has the fields that its readers rely on. A schema library would copy
 * each row, and launch reads tens of thousands of them.
 */
export type ShapeCheck = (value: unknown) => boolean;

export const isString: ShapeCheck = (value) => typeof value === 'string';
export const isBoolean: ShapeCheck = (value) => typeof value === 'boolean';
export const isInteger: ShapeCheck = Number.isSafeInteger;
export const isTimestamp: ShapeCheck = (value) =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

export function allowNull(check: ShapeCheck): ShapeCheck {
  return (value) => value === null || check(value);
}

export function matchOneOf(...allowedValues: readonly unknown[]): ShapeCheck {
  return (value) => allowedValues.includes(value);
}

export function matchAny(...checks: ShapeCheck[]): ShapeCheck {
  return (value) => checks.some((check) => check(value));
}

export function matchArray(check: ShapeCheck): ShapeCheck {
  return (value) => Array.isArray(value) && value.every(check);
}

export function matchObject(fieldChecks: Record<string, ShapeCheck>): ShapeCheck {
  const fields = Object.entries(fieldChecks).map(([name, check]) => ({ name, check }));
  return (value) => {
    if (typeof value !== 'object' || value === null) return false;
    // An index loop: without a JIT, an iterator or a callback costs more than the checks do.
    for (let index = 0, field = fields[0]; field !== undefined; field = fields[++index]) {
      if (!field.check((value as Record<string, unknown>)[field.name])) return false;
    }
    return true;
  };
}
