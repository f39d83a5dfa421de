import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { filterActiveCertificates } from '../../certificates/domain/certificate';
import { useChartList, useProgram } from '../../offers/application/useCatalogResources';
import { useStoredFiles } from '../../offers/application/useStoredFiles';
import { listRequiredBundleCodes } from '../../offers/domain/requiredBundles';
import { usePlayerData } from '../../player/application/PlayerProvider';
import { listStoredOffers, type StoredOffer } from '../domain/storedOffers';

/** Null until the directory has been listed. */
export function useStoredOffers(): StoredOffer[] | null {
  const files = useStoredFiles();
  const today = useToday();
  const cruises = usePlayerData((data) => data.cruises);
  const certificates = usePlayerData((data) => data.certificates);
  const charts = useChartList().data;
  const program = useProgram().data;

  return (
    files &&
    listStoredOffers(files, {
      bundle:
        charts && program
          ? listRequiredBundleCodes({ cruises, certificates }, charts, program, today)
          : [],
      pdf: filterActiveCertificates(certificates, today).map(
        (certificate) => certificate.offerCode,
      ),
    })
  );
}
