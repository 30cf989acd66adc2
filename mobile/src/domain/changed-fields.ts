/**
 * Returns the fields of `values` that differ from `initialValues`, or all of them when
 * `initialValues` is undefined. Pass the parsed initial text of the form and not the stored record,
 * whose numbers have more precision than the form shows.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Partial<Values> | undefined,
): Partial<Values> {
  const changedFields = Object.entries(values).filter(
    ([name, value]) => value !== initialValues?.[name as keyof Values],
  );
  return Object.fromEntries(changedFields) as Partial<Values>;
}
