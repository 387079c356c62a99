/** On the wire, a domain field `xThousandths` is the decimal number `x`. */
const SUFFIX = 'Thousandths';
const DECIMAL_FIELD_NAMES = ['qty', 'volumeCft', 'remainingCft'];

type FieldMapper = (name: string, value: number) => [string, number];

function mapNumberFields(value: unknown, mapField: FieldMapper): unknown {
  if (Array.isArray(value)) return value.map((item) => mapNumberFields(item, mapField));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) =>
      typeof field === 'number' ? mapField(name, field) : [name, mapNumberFields(field, mapField)],
    ),
  );
}

export function convertToWire(domainValue: unknown): unknown {
  return mapNumberFields(domainValue, (name, value) =>
    name.endsWith(SUFFIX) ? [name.slice(0, -SUFFIX.length), value / 1000] : [name, value],
  );
}

/** A number with more than three decimals becomes a non-integer, which the schemas refuse. */
export function convertFromWire(wireValue: unknown): unknown {
  return mapNumberFields(wireValue, (name, value) =>
    DECIMAL_FIELD_NAMES.includes(name)
      ? [name + SUFFIX, Number((value * 1000).toPrecision(15))]
      : [name, value],
  );
}
