import { useState } from 'react';

import type { SailingDetails } from '../../../core/api/types';
import { toCalendarMonth } from '../../../core/dates/calendarDate';
import { useToday } from '../../../core/dates/CurrentTimeProvider';
import type { Certificate } from '../../certificates/domain/certificate';
import { listCoverages, listUnverifiedCertificates, type Coverage } from '../domain/coverage';
import { hasDeparted } from '../domain/listing';
import { useActiveCertificates, useCertificateBundles } from './useActiveCertificates';
import { useChartBundle, type ChartBundle } from './useChartBundle';

interface SailingOrigin {
  bundleCode?: string;
  certificateId?: string;
  cruiseId?: string;
}

interface SailingOffers {
  isDeparted: boolean;
  /** The active certificates. Empty for a departed sailing, which none can book. */
  certificates: Certificate[];
  unverifiedCertificates: Certificate[];
  coverages: Coverage[];
  selectedCoverage: Coverage | null;
  selectCertificate: (certificateId: string) => void;
  chartBundle: ChartBundle;
  selectChart: (chartCode: string | null) => void;
}

/** Which certificates cover a sailing, and which chart its tier table shows. */
export function useSailingOffers(sailing: SailingDetails, origin: SailingOrigin): SailingOffers {
  const today = useToday();
  const activeCertificates = useActiveCertificates();
  const isDeparted = hasDeparted(sailing, today);
  const certificates = isDeparted ? [] : activeCertificates;
  const certificateBundles = useCertificateBundles(certificates);
  const coverages = listCoverages(certificates, certificateBundles, sailing);
  const [certificateId, setCertificateId] = useState(origin.certificateId);
  // A player who browses a cruise's chart is planning on that chart, whatever they already hold.
  const [chosenChartCode, setChosenChartCode] = useState(
    origin.cruiseId && !origin.certificateId ? (origin.bundleCode ?? null) : null,
  );

  const selectedCoverage =
    coverages.find(({ certificate }) => certificate.id === certificateId) ?? coverages[0] ?? null;
  const chartBundle = useChartBundle(
    toCalendarMonth(sailing.sailDate),
    chosenChartCode ?? selectedCoverage?.bundle.chart?.code ?? origin.bundleCode ?? null,
  );

  return {
    isDeparted,
    certificates,
    unverifiedCertificates: listUnverifiedCertificates(certificates, certificateBundles, sailing),
    coverages,
    selectedCoverage,
    selectCertificate: (selectedId) => {
      setCertificateId(selectedId);
      setChosenChartCode(null);
    },
    chartBundle,
    selectChart: setChosenChartCode,
  };
}
