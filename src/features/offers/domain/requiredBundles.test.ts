import { buildProgram } from '../../../../test/builders/catalogBuilders';
import { buildCertificate, buildCruise, TODAY } from '../../../../test/builders/playerBuilders';
import { parseOfferCode } from './offerCode';
import { listRequiredBundleCodes } from './requiredBundles';

const charts = ['2702A', '2702C', '2701A', '2701C', '2612C'].map((code) => ({
  code,
  ...parseOfferCode(code),
}));

function listCodes({ cruises = [], certificates = [] }) {
  return listRequiredBundleCodes({ cruises, certificates }, charts, buildProgram(), TODAY);
}

test('requires every series of each month that a cruise touches, its own chart first', () => {
  expect(listCodes({ cruises: [buildCruise({ sailDate: '2027-01-28' })] })).toEqual([
    '2701C',
    '2702A',
    '2702C',
    '2701A',
  ]);
});

test('requires the preview chart of a cruise whose month is not published', () => {
  expect(listCodes({ cruises: [buildCruise({ sailDate: '2027-06-01' })] })).toEqual(['2702C']);
});

test('requires the bundle of an active certificate', () => {
  expect(listCodes({ certificates: [buildCertificate({ offerCode: '2612C06' })] })).toEqual([
    '2612C',
  ]);
});

test('requires nothing for a past cruise or an expired certificate', () => {
  const data = {
    cruises: [buildCruise({ sailDate: '2026-12-01' })],
    certificates: [buildCertificate({ bookBy: '2027-01-09' })],
  };
  expect(listCodes(data)).toEqual([]);
});
