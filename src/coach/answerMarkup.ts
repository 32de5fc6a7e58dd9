type TextSpan = { text: string; isBold: boolean };
/** `marker` is "1." for a numbered item, "•" for a bulleted one and `null` for a paragraph. */
type AnswerBlock = { marker: string | null; spans: TextSpan[] };

const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d{1,2})[.)])(?:\s+|$)(.*)$/;
const HEADING_PATTERN = /^#{1,6}\s+(.*)$/;

/** An unclosed `**` is bold to the end of the line, so that a streaming answer never shows it. */
function parseSpans(line: string): TextSpan[] {
  return line
    .split('**')
    .map((text, index) => ({
      // The app has no italic font, so the asterisks of italics are dropped.
      text: text.replace(/\*(?=\S)|(?<=\S)\*|\*$/g, ''),
      isBold: index % 2 === 1,
    }))
    .filter(({ text }) => text !== '');
}

function parseLine(line: string): AnswerBlock {
  const heading = HEADING_PATTERN.exec(line)?.[1];
  if (heading) {
    return { marker: null, spans: parseSpans(heading).map(span => ({ ...span, isBold: true })) };
  }
  const [item, number, itemText = ''] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (item) return { marker: number ? `${number}.` : '•', spans: parseSpans(itemText) };
  return { marker: null, spans: parseSpans(line) };
}

/** Parses the Markdown that Gemma writes: paragraphs, headings, list items and bold text. */
export function parseAnswer(answer: string): AnswerBlock[] {
  return answer
    .split('\n')
    .map(line => parseLine(line.trim()))
    .filter(({ spans }) => spans.length > 0);
}
