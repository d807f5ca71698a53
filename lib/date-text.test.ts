import { formatDay } from './date-text';

const NOW = new Date(2026, 8, 18, 0, 10);

test.each([
  [new Date(2026, 8, 18, 0, 5), /^Today$/],
  [new Date(2026, 8, 17, 23, 55), /^Yesterday$/],
  [new Date(2026, 7, 14, 23, 55), /^\D*14\D*$/],
  [new Date(2025, 8, 18, 12), /2025/],
])('%p is shown by its local calendar day', (date, expected) => {
  expect(formatDay(date, NOW)).toMatch(expected);
});
