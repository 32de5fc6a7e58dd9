import type { UnitSystem } from './types';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KM_PER_MILE = 1.609344;

export type FeetAndInches = { feet: number; inches: number };

export const SPEED_UNIT_LABELS: Record<UnitSystem, string> = { metric: 'km/h', imperial: 'mph' };

/** Rounds to whole inches. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Rounds to one decimal. */
export function convertToCentimeters({ feet, inches }: FeetAndInches): number {
  return Math.round((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH * 10) / 10;
}

export function formatHeight(heightCm: number, units: UnitSystem): string {
  if (units === 'metric') return `${heightCm} cm`;
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

/** Returns the unrounded speed in the unit of `SPEED_UNIT_LABELS[units]`. */
export function convertSpeed(speedKmh: number, units: UnitSystem): number {
  return units === 'metric' ? speedKmh : speedKmh / KM_PER_MILE;
}
