import { useNavigation } from '@react-navigation/native';

import { useNow, useToday } from '../../core/dates/CurrentTimeProvider';
import { listCertificatesByStatus } from '../../features/certificates/domain/certificateQueries';
import type { ChecklistLink } from '../../features/checklist/domain/checklistItems';
import { listCurrentCruises } from '../../features/cruises/domain/cruiseDates';
import { groupCruises } from '../../features/cruises/domain/cruiseGroups';
import { usePlayerData } from '../../features/player/application/PlayerProvider';

export interface LinkAction {
  label: string;
  onPress: () => void;
}

/** Resolves each link for the current or next cruise and the active certificates. Null hides it. */
export function useChecklistLinks(): Record<ChecklistLink, LinkAction | null> {
  const { navigate } = useNavigation();
  const now = useNow();
  const today = useToday();
  const cruises = usePlayerData((data) => data.cruises);
  const certificates = usePlayerData((data) => data.certificates);

  const currentCruises = listCurrentCruises(cruises, now);
  const { featuredCruise, upcomingCruises } = groupCruises(cruises, now);
  const cruiseId = (featuredCruise ?? upcomingCruises[0])?.id;
  // With two holders onboard, the opened screen asks whose cruise it is.
  const onboardParams = currentCruises.length === 1 ? { cruiseId } : undefined;

  const activeCertificates = listCertificatesByStatus(certificates, 'active', today);
  const onlyCertificate = activeCertificates.length === 1 ? activeCertificates[0] : undefined;

  const addCruise = { label: 'Add a cruise', onPress: () => navigate('CruiseForm') };
  const openCertificates = { label: 'Open certificates', onPress: () => navigate('Certificates') };

  return {
    cruise: cruiseId
      ? { label: 'Open your cruise', onPress: () => navigate('CruiseDetail', { cruiseId }) }
      : addCruise,
    tierChart: cruiseId
      ? { label: 'Open Tier Chart', onPress: () => navigate('TierChart', { cruiseId }) }
      : { label: 'Find a sailing', onPress: () => navigate('Tabs', { screen: 'Find' }) },
    logNight:
      currentCruises.length > 0
        ? { label: 'Log tonight', onPress: () => navigate('LogNight', onboardParams) }
        : null,
    scanQr: { label: 'Scan desk QR', onPress: () => navigate('ScanQr', onboardParams) },
    certificate: onlyCertificate
      ? {
          label: 'Open your certificate',
          onPress: () => navigate('CertificateDetail', { certificateId: onlyCertificate.id }),
        }
      : openCertificates,
    sailings: onlyCertificate
      ? {
          label: 'Browse sailings',
          onPress: () =>
            navigate('BrowseSailings', {
              offerCode: onlyCertificate.offerCode,
              certificateId: onlyCertificate.id,
            }),
        }
      : openCertificates,
  };
}
