import { buildProgram } from '../../../../test/builders/catalogBuilders';
import { buildCertificate, buildCruise } from '../../../../test/builders/playerBuilders';
import {
  applyDraft,
  createCertificate,
  estimateBookBy,
  parseCertificateCode,
  selectDeadline,
} from './certificateDraft';

const NOW = new Date('2027-01-10T20:00:00.000Z');
const DRAFT = {
  offerCode: '2701C06',
  cruiseId: null,
  holderName: null,
  bookBy: '2027-02-13',
  isBookByEstimated: false,
};

it('refuses a chart code as a certificate code', () => {
  expect(parseCertificateCode('2701c').error).toMatch(/^2701C is a whole chart/);
});

it('estimates the deadline as the arrival date plus the booking window', () => {
  expect(estimateBookBy(buildCruise(), buildProgram({ bookingWindowDays: 7 }))).toBe('2027-01-21');
});

it.each([
  ['cruise', null, buildProgram()],
  ['program', buildCruise(), null],
])('has no estimate without a %s', (_name, cruise, program) => {
  expect(estimateBookBy(cruise, program)).toBeNull();
});

it('treats an entered date as confirmed even if it equals the estimate', () => {
  expect(selectDeadline('2027-02-13', '2027-02-13').isBookByEstimated).toBe(false);
});

it('takes the month and the tier from the code', () => {
  expect(createCertificate(DRAFT, 'id', NOW)).toMatchObject({ month: '2027-01', tierCode: '06' });
});

it('gives a promotional code no month and no tier', () => {
  expect(createCertificate({ ...DRAFT, offerCode: '26PAS603' }, 'id', NOW)).toMatchObject({
    month: null,
    tierCode: null,
  });
});

it('updates savedAt when bookBy changes', () => {
  const certificate = applyDraft(buildCertificate(), { ...DRAFT, bookBy: '2027-01-20' }, NOW);
  expect(certificate.savedAt).toBe(NOW.toISOString());
});

it('keeps savedAt when only the code changes', () => {
  const certificate = applyDraft(buildCertificate(), { ...DRAFT, offerCode: '2701C05' }, NOW);
  expect(certificate).toEqual(buildCertificate({ offerCode: '2701C05', tierCode: '05' }));
});

it('keeps a resolved tier while the code is unchanged', () => {
  const certificate = buildCertificate({ offerCode: '2701CTOP', tierCode: 'TOP' });
  expect(applyDraft(certificate, { ...DRAFT, offerCode: '2701CTOP' }, NOW).tierCode).toBe('TOP');
});
