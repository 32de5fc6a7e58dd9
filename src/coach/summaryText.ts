export type SummarySection = { title: string; lines: string[] };

/** The stored form of a context summary, which is also the form that the model reads. */
export function formatSummary(sections: SummarySection[]): string {
  return sections.map(({ title, lines }) => [`${title}:`, ...lines].join('\n')).join('\n\n');
}

/** The inverse of `formatSummary`. An imported summary can be any text, so `title` can be empty. */
export function parseSummary(summary: string): SummarySection[] {
  return summary.split('\n\n').map(block => {
    const [firstLine = '', ...lines] = block.split('\n');
    return firstLine.endsWith(':')
      ? { title: firstLine.slice(0, -1), lines }
      : { title: '', lines: [firstLine, ...lines] };
  });
}
