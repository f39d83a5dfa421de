import { listOtherHelplines, selectHelpline } from './helplines';

test.each([
  ['US', 'tel:18006973738'],
  ['GB', 'tel:08088020133'],
  ['AU', 'tel:1800858858'],
])('selects the national helpline for %s', (countryCode, expectedUrl) => {
  expect(selectHelpline(countryCode).url).toBe(expectedUrl);
});

test.each(['CA', 'BR', null])('selects the worldwide website for %s', (countryCode) => {
  expect(selectHelpline(countryCode).url).toBe('https://www.gamblingtherapy.org');
});

test('lists the website first among the alternatives to a phone number', () => {
  expect(listOtherHelplines(selectHelpline('US'))[0]).toBe(selectHelpline(null));
});
