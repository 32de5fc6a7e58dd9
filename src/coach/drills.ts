import type { DrillType } from '../practice/types';

export type Drill = { name: string; type: DrillType; instruction: string };

/** Only a drill of type `throwing` or `pitching` may involve a throw. */
export const DRILLS = {
  twoStrikeRounds: {
    name: 'Two-strike rounds',
    type: 'batting',
    instruction: 'Choke up and put 20 balls in play.',
  },
  gapTee: {
    name: 'Gap tee',
    type: 'tee',
    instruction: 'Drive 10 line drives to each gap.',
  },
  middleTee: {
    name: 'Middle tee',
    type: 'tee',
    instruction: 'Hit 20 line drives up the middle.',
  },
  pitchTracking: {
    name: 'Ball or strike',
    type: 'batting',
    instruction: 'Watch 20 pitches and call each one.',
  },
  softToss: {
    name: 'Soft toss',
    type: 'batting',
    instruction: 'Hit 3 rounds of 8 moving balls.',
  },
  targetPitching: {
    name: 'Target practice',
    type: 'pitching',
    instruction: 'Throw 15 easy fastballs and count the strikes.',
  },
  balanceHolds: {
    name: 'Balance holds',
    type: 'strength',
    instruction: 'Stand on each leg for 30 seconds.',
  },
  groundBalls: {
    name: 'Ground balls',
    type: 'fielding',
    instruction: 'Field 20 rolled balls into a bucket.',
  },
  baseSprints: {
    name: 'Base sprints',
    type: 'running',
    instruction: 'Warm up, then run to first base 6 times.',
  },
  shortRoutine: {
    name: 'Short routine',
    type: 'running',
    instruction: 'Do 10 minutes of footwork, 3 days this week.',
  },
} satisfies Record<string, Drill>;

/** Returns `drill`, or an arm-free substitute if it involves throwing and the arm must rest. */
export function selectSafeDrill(drill: Drill, mustRestArm: boolean): Drill {
  const isThrowing = drill.type === 'throwing' || drill.type === 'pitching';
  return mustRestArm && isThrowing ? DRILLS.balanceHolds : drill;
}
