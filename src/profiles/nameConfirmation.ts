/** Keyboards differ in Unicode form, and iOS types a curly apostrophe for a straight one. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/[‘’]/g, "'").trim().toLowerCase();
}

/** True when `typedName` is `name`, ignoring case and outer spaces. */
export function isNameConfirmed(typedName: string, name: string): boolean {
  return normalizeName(typedName) === normalizeName(name);
}
