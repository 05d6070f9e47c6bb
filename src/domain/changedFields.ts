/** Returns the fields of `values` that differ from `initialValues`, or all of them without any. */
export function pickChangedFields<TValues>(
  values: TValues,
  initialValues: TValues | undefined,
): Partial<TValues> {
  const changes: Partial<TValues> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues?.[name]))
      changes[name] = values[name];
  }
  return changes;
}
