import { isCalendarDate, MIN_YEAR, type CalendarDate } from '../../calendar/calendarDate';
import type { FieldErrors } from '../../text/fieldErrors';
import { formatInteger } from '../../text/textFormat';
import { BackupError } from './backupFormat';
import { describeFieldPath } from './fieldLabels';

type JsonObject = Record<string, unknown>;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;
/** SQLite drivers cut text at a NUL, and an unpaired surrogate has no UTF-8 form. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
/** Above every text that the app writes. The rules of a record can set a lower limit. */
const MAX_TEXT_LENGTH = 100_000;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNumberInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

/** Reads typed fields from one object of an export file. Each failure throws a `BackupError`. */
export class FieldReader {
  private readonly object: JsonObject;
  private readonly getRecordLabel: () => string;
  private readonly pathPrefix: string;

  /** `getRecordLabel` runs only on failure. `pathPrefix` locates a nested object in its record. */
  constructor(object: JsonObject, getRecordLabel: () => string, pathPrefix = '') {
    this.object = object;
    this.getRecordLabel = getRecordLabel;
    this.pathPrefix = pathPrefix;
  }

  refuseField(key: string, message: string): never {
    const fieldLabel = describeFieldPath(this.pathPrefix + key);
    throw new BackupError({ recordLabel: this.getRecordLabel(), fieldLabel, message });
  }

  private refuseValue(key: string, expectation: string): never {
    const isMissing = this.object[key] === undefined;
    this.refuseField(key, isMissing ? 'It’s missing.' : `It must be ${expectation}.`);
  }

  /** Refuses the first field of `errors`, which come from the rules that the forms use. */
  assertRules(errors: FieldErrors<string>): void {
    for (const [key, message] of Object.entries(errors)) {
      if (message) this.refuseField(key, message);
    }
  }

  /** For an optional field: false when it is absent or `null`. */
  hasValue(key: string): boolean {
    return this.object[key] !== undefined && this.object[key] !== null;
  }

  /** For a required field that can be `null`: false when it is absent, so that reading it fails. */
  isNull(key: string): boolean {
    return this.object[key] === null;
  }

  readText(key: string): string {
    const value = this.object[key];
    if (typeof value !== 'string') this.refuseValue(key, 'text');
    if (value.length > MAX_TEXT_LENGTH) this.refuseField(key, 'It’s too long.');
    return value.replace(UNSTORABLE_CHARACTERS, '');
  }

  /** Checks the type only, for a field whose range the rules of its record check. */
  readNumber(key: string): number {
    const value = this.object[key];
    if (typeof value !== 'number') this.refuseValue(key, 'a number');
    return value;
  }

  readNumberInRange(key: string, min: number, max: number): number {
    const value = this.object[key];
    if (isNumberInRange(value, min, max)) return value;
    this.refuseValue(key, `a number from ${formatInteger(min)} to ${formatInteger(max)}`);
  }

  readIntegerInRange(key: string, min: number, max: number): number {
    const value = this.object[key];
    if (isNumberInRange(value, min, max) && Number.isInteger(value)) return value;
    this.refuseValue(key, `a whole number from ${formatInteger(min)} to ${formatInteger(max)}`);
  }

  readNumbers<Key extends string>(keys: readonly Key[]): Record<Key, number> {
    return Object.fromEntries(keys.map(key => [key, this.readNumber(key)])) as Record<Key, number>;
  }

  /** With `defaultValue`, the field is optional. */
  readChoice<T>(key: string, choices: readonly T[], defaultValue?: T): T {
    if (defaultValue !== undefined && !this.hasValue(key)) return defaultValue;
    const choice = choices.find(candidate => candidate === this.object[key]);
    return choice ?? this.refuseValue(key, `one of: ${choices.join(', ')}`);
  }

  readDate(key: string): CalendarDate {
    const text = this.readText(key);
    if (isCalendarDate(text)) return text;
    this.refuseValue(key, `a real date in ${MIN_YEAR} or later, written like 2026-09-27`);
  }

  /** Returns the instant in UTC with milliseconds, since instants are compared as text. */
  readInstant(key: string): string {
    // Date.parse is specified only for a "T" separator and an offset with a colon.
    const text = this.readText(key)
      .replace(' ', 'T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
    const timeMs = INSTANT_PATTERN.test(text) ? Date.parse(text) : NaN;
    const instant = Number.isNaN(timeMs) ? '' : new Date(timeMs).toISOString();
    if (isCalendarDate(text.slice(0, 10)) && isCalendarDate(instant.slice(0, 10))) return instant;
    this.refuseValue(key, 'a real date and time, such as 2026-09-27T10:00:00Z');
  }

  readList(key: string): unknown[] {
    const value = this.object[key];
    return Array.isArray(value) ? value : this.refuseValue(key, 'a list');
  }

  readObject(key: string): FieldReader {
    const value = this.object[key];
    if (!isJsonObject(value)) this.refuseValue(key, 'a set of fields');
    return new FieldReader(value, this.getRecordLabel, `${this.pathPrefix}${key}.`);
  }

  /** With `describeRecord`, each entry is a record of its own rather than a part of this one. */
  readObjects(
    key: string,
    describeRecord?: (object: JsonObject, index: number) => string,
  ): FieldReader[] {
    return this.readList(key).map((value, index) => {
      if (!isJsonObject(value)) this.refuseField(`${key}.${index}`, 'It must be a set of fields.');
      return describeRecord
        ? new FieldReader(value, () => describeRecord(value, index))
        : new FieldReader(value, this.getRecordLabel, `${this.pathPrefix}${key}.${index}.`);
    });
  }
}
