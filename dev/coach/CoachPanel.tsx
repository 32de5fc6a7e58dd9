import type { ReactElement } from 'react';
import { COACH_FAULT_LABELS, useCoachFaults, type CoachFault } from './coachFaults';

export function CoachPanel(): ReactElement {
  const faults = useCoachFaults();
  return (
    <>
      <h2>Coach</h2>
      <p>
        The coach here is a stand-in, not Gemma: it assembles a canned answer from the real prompt.
        The download is simulated, and also obeys the network and storage faults above.
      </p>
      {(Object.keys(COACH_FAULT_LABELS) as CoachFault[]).map(fault => (
        <label key={fault}>
          <input
            type="checkbox"
            checked={faults[fault]}
            onChange={event => useCoachFaults.setState({ [fault]: event.target.checked })}
          />
          {COACH_FAULT_LABELS[fault]}
        </label>
      ))}
    </>
  );
}
