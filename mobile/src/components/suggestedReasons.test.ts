import { insertSuggestedReason } from './suggestedReasons';

test.each([
  ['', 'No transport'],
  ['I’m unwell', 'No transport'],
  ['Back tomorrow.', 'No transport\nBack tomorrow.'],
  ['I’m unwell\nBack tomorrow.', 'No transport\nBack tomorrow.'],
])('inserting a suggestion into %j gives %j', (text, expectedText) => {
  expect(insertSuggestedReason(text, 'No transport')).toBe(expectedText);
});
