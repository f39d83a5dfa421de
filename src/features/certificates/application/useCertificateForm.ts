import { useState } from 'react';

import type { CalendarDate } from '../../../core/dates/calendarDate';
import { useCruise } from '../../cruises/application/useCruise';
import type { Cruise } from '../../cruises/domain/cruise';
import { useProgram } from '../../offers/application/useCatalogResources';
import { parseHolderName } from '../../player/domain/holder';
import type { Certificate } from '../domain/certificate';
import {
  estimateBookBy,
  parseCertificateCode,
  selectDeadline,
  type CertificateDraft,
  type Deadline,
} from '../domain/certificateDraft';

interface FormValues {
  codeText: string;
  cruiseId: string | null;
  /** Null while the deadline is the estimate. */
  enteredBookBy: CalendarDate | null;
  holderText: string;
}

export interface CertificateForm {
  values: FormValues;
  cruise: Cruise | null;
  deadline: Deadline | null;
  /** Null until `validate` has been called, as is `deadlineError`. */
  codeError: string | null;
  deadlineError: string | null;
  hasEdits: boolean;
  updateValues: (changes: Partial<FormValues>) => void;
  /** Also takes the cruise's holder. */
  selectCruise: (cruise: Cruise | null) => void;
  /** Returns null, and shows the errors, if a field is invalid. */
  validate: () => CertificateDraft | null;
}

type CertificateFormSource =
  { certificate: Certificate } | { offerCode: string; cruise: Cruise | null };

function getInitialValues(source: CertificateFormSource): FormValues {
  if ('certificate' in source) {
    const { offerCode, cruiseId, bookBy, isBookByEstimated, holderName } = source.certificate;
    return {
      codeText: offerCode,
      cruiseId,
      enteredBookBy: isBookByEstimated ? null : bookBy,
      holderText: holderName ?? '',
    };
  }
  return {
    codeText: source.offerCode,
    cruiseId: source.cruise?.id ?? null,
    enteredBookBy: null,
    holderText: source.cruise?.holderName ?? '',
  };
}

export function useCertificateForm(source: CertificateFormSource): CertificateForm {
  const [initialValues] = useState(() => getInitialValues(source));
  const [values, setValues] = useState(initialValues);
  const [isValidated, setIsValidated] = useState(false);
  const cruise = useCruise(values.cruiseId);
  const program = useProgram().data;

  const estimatedBookBy =
    'certificate' in source && source.certificate.cruiseId === values.cruiseId
      ? source.certificate.bookBy
      : estimateBookBy(cruise, program);
  const deadline = selectDeadline(values.enteredBookBy, estimatedBookBy);
  const { code, error } = parseCertificateCode(values.codeText);
  const updateValues = (changes: Partial<FormValues>): void =>
    setValues((currentValues) => ({ ...currentValues, ...changes }));

  return {
    values,
    cruise,
    deadline,
    codeError: isValidated ? error : null,
    deadlineError: isValidated && !deadline ? 'Choose the date on your certificate.' : null,
    hasEdits: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues,
    selectCruise: (selectedCruise) =>
      updateValues(
        selectedCruise
          ? { cruiseId: selectedCruise.id, holderText: selectedCruise.holderName ?? '' }
          : { cruiseId: null },
      ),
    validate: () => {
      setIsValidated(true);
      if (code === null || deadline === null) {
        return null;
      }
      const holderName = parseHolderName(values.holderText);
      return { offerCode: code, cruiseId: cruise?.id ?? null, holderName, ...deadline };
    },
  };
}
