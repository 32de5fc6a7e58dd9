/** Messages for the user, keyed by the field that each belongs beside. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

export function hasErrors(errors: FieldErrors<string>): boolean {
  return Object.keys(errors).length > 0;
}

/** Guards a write against input that a form should have refused. */
export function assertNoErrors(errors: FieldErrors<string>): void {
  if (hasErrors(errors)) throw new RangeError(`Invalid fields: ${JSON.stringify(errors)}`);
}
