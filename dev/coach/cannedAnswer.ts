import { parseSummary, type SummarySection } from '../../src/coach/summaryText';

const DRILL_PATTERN = /^Drill: (.+?\.) (.+)$/;
const INJURY_PATTERN = /\b(pain|hurts?|sore|injur)/i;

/** Assembles an answer from the stats, findings and drills in `prompt`. */
export function composeCannedAnswer(prompt: string): string {
  const question = prompt.split('Question: ').at(-1) ?? '';
  if (INJURY_PATTERN.test(question)) {
    return '**Stop playing for now.** Tell a parent, and ask a doctor to take a look.';
  }

  const sections = parseSummary(prompt);
  const findSection = (pattern: RegExp): SummarySection | undefined =>
    sections.find(({ title }) => pattern.test(title));
  const season = findSection(/^\d{4} season/);
  const rate = season?.lines.join().match(/(AVG|ERA) ([\d.]+)/);
  const findingLines = findSection(/^Findings$/)?.lines ?? [];
  const drills = findingLines
    .filter(line => DRILL_PATTERN.test(line))
    .map((line, index) => line.replace(DRILL_PATTERN, `${index + 1}. **$1** $2`));
  const opening = [
    season && rate && `Your ${rate[1]} for ${season.title.slice(0, 4)} is **${rate[2]}**.`,
    ...findingLines.filter(line => !DRILL_PATTERN.test(line)),
    /next game/i.test(question) ? 'Before your next game, try this:' : 'This week, try this:',
  ];
  return [
    opening.filter(Boolean).join(' '),
    drills.join('\n'),
    findSection(/^Arm care$/) && 'Let your arm rest today: no pitching or throwing.',
    findSection(/^Games$/) && 'Log a few games, and I can tell you more.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
