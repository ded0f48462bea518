/** The fields of `edited` that differ from `original`. Values are JSON data, with keys in one order. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(original[key])) {
      changedFields[key] = edited[key];
    }
  }
  return changedFields;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
