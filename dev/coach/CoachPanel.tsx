import type { ReactElement } from 'react';

export function CoachPanel(): ReactElement {
  return <h2>Coach</h2>;
}
