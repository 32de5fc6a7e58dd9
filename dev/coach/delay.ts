import { useCoachFaults, type CoachFault } from './coachFaults';

const POLL_INTERVAL_MS = 50;

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Resolves once `fault` is switched off, or `signal` aborts. */
export async function waitWhileFaultIsSet(fault: CoachFault, signal: AbortSignal): Promise<void> {
  while (useCoachFaults.getState()[fault] && !signal.aborted) await waitForDelay(POLL_INTERVAL_MS);
}
