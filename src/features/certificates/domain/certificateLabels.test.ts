import { buildCertificate, TODAY } from '../../../../test/builders/playerBuilders';
import { formatCountdown, formatDeadlineSummary } from './certificateLabels';

it.each([
  ['9 days left', { bookBy: '2027-01-19' }],
  ['1 day left', { bookBy: '2027-01-11' }],
  ['Last day', { bookBy: TODAY }],
  ['Expired', { bookBy: '2027-01-09' }],
  ['Booked', { bookBy: '2027-01-09', bookedAt: TODAY }],
])('formats the countdown "%s"', (expectedText, overrides) => {
  expect(formatCountdown(buildCertificate(overrides), TODAY)).toBe(expectedText);
});

it.each([
  ['Book by Feb 13 · Estimated', { isBookByEstimated: true }],
  ['Ended Dec 1, 2026', { bookBy: '2026-12-01' }],
  ['Booked on Jan 10', { bookedAt: TODAY, isBookByEstimated: true }],
])('formats the summary "%s"', (expectedText, overrides) => {
  expect(formatDeadlineSummary(buildCertificate(overrides), TODAY)).toBe(expectedText);
});
