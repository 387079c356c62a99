/** Returns the `fields` that differ from `initialFields`; all of them when that is undefined. */
export function getChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: NoInfer<Fields> | undefined,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== initialFields?.[name]) changedFields[name] = fields[name];
  }
  return changedFields;
}
