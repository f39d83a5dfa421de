import { formatByteCount, listStoredOffers } from './storedOffers';

function listOffers(fileNames, requiredCodes = { bundle: [], pdf: [] }) {
  return listStoredOffers(
    fileNames.map((name) => ({ name, byteCount: 1 })),
    requiredCodes,
  );
}

test('lists bundles and PDFs by code, newest first', () => {
  expect(listOffers(['bundle-2612C.json', '2701C06-9f2a.pdf'])).toMatchObject([
    { kind: 'pdf', code: '2701C06' },
    { kind: 'bundle', code: '2612C' },
  ]);
});

test('omits reference data', () => {
  expect(listOffers(['program.json', 'ships.json', 'offer-charts.json'])).toEqual([]);
});

test('does not mark a chart’s PDF as required along with its bundle', () => {
  expect(
    listOffers(['bundle-2701C.json', '2701C-9f2a.pdf'], { bundle: ['2701C'], pdf: [] }),
  ).toMatchObject([
    { kind: 'bundle', isRequired: true },
    { kind: 'pdf', isRequired: false },
  ]);
});

test.each([
  [1, '1 KB'],
  [420_000, '420 KB'],
  [999_999, '1 MB'],
  [1_240_000, '1.2 MB'],
  [15_000_000, '15 MB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
