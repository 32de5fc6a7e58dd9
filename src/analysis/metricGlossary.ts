import type { GlossaryEntry } from '../text/glossaryEntry';
import type { MetricKey } from './metricDisplay';

export const METRIC_GLOSSARY: Record<MetricKey, GlossaryEntry> = {
  maxTrunkTiltDeg: {
    name: 'Trunk tilt',
    definition:
      'How far your upper body leans from upright, at its most, from half a second before peak speed to just after it.',
    formula: 'The angle between vertical and the line from mid-hip to mid-shoulder',
    reading:
      'This is the most dependable of the form numbers, and neither more nor less is always better. It only sees lean across the picture, and moving the camera a few steps can change it by about 10°. Film from the same spot each time, and watch how your own clips change.',
  },
  maxHipShoulderSepDeg: {
    name: 'Hip–shoulder separation',
    definition:
      'The largest angle between your hip line and your shoulder line, as they appear in the picture, around peak speed.',
    formula: 'The angle between the hip line and the shoulder line, from 0° to 90°',
    reading:
      'One camera can’t see depth, so this barely follows the real twist that a motion lab measures. Don’t compare it with published figures: compare your own clips, filmed from the same spot. A dash means that your hips or shoulders pointed at the camera throughout, so there was no line to measure.',
  },
  swingSpeedKmh: {
    name: 'Swing speed',
    abbreviation: 'Estimate',
    definition:
      'An estimate from how fast your lead wrist crosses the picture. Your height sets the scale. The bat itself isn’t tracked.',
    formula: 'Peak speed of the lead wrist × 1.6',
    reading:
      'It isn’t a bat sensor’s figure: it often reads less than half of true bat speed, and follows it only loosely. Use it to compare your own clips, filmed from the same spot at the same frame rate. A few points either way is noise. If it looks far too low, check that a slow-motion clip was marked as one.',
  },
};
