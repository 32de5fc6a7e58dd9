import { parseAnswer } from '../../src/coach/answerMarkup';

const toPlainSpan = text => ({ text, isBold: false });
const toBoldSpan = text => ({ text, isBold: true });

test.each([
  ['Hit **hard** now', null, [toPlainSpan('Hit '), toBoldSpan('hard'), toPlainSpan(' now')]],
  ['2. **Tee.** Go', '2.', [toBoldSpan('Tee.'), toPlainSpan(' Go')]],
  ['* Run', '•', [toPlainSpan('Run')]],
  ['  - Run', '•', [toPlainSpan('Run')]],
  ['## Plan', null, [toBoldSpan('Plan')]],
  ['**Plan**', null, [toBoldSpan('Plan')]],
  ['Try **the te', null, [toPlainSpan('Try '), toBoldSpan('the te')]],
  ['Be *very* calm', null, [toPlainSpan('Be very calm')]],
  ['6.2 innings', null, [toPlainSpan('6.2 innings')]],
  ['3 * 10 swings', null, [toPlainSpan('3 * 10 swings')]],
])('parses "%s"', (line, marker, spans) => {
  expect(parseAnswer(line)).toEqual([{ marker, spans }]);
});

test('omits blank lines and a list item that has no text yet', () => {
  expect(parseAnswer('One\n\n\nTwo\n1.')).toHaveLength(2);
});
