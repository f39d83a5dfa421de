import { useState, type ReactNode } from 'react';

import { CallReservationsButton } from '../../components/certificates/CallReservationsButton';
import { MarkBookedSheet } from '../../components/certificates/MarkBookedSheet';
import { Note } from '../../components/display/Note';
import { Banner } from '../../components/feedback/Banner';
import { Section } from '../../components/layout/Section';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { SailingGoalAction } from '../../components/planning/SailingGoalAction';
import { ChartFallback } from '../../components/sailings/ChartFallback';
import { ChartPicker } from '../../components/sailings/ChartPicker';
import { CoverageChoices } from '../../components/sailings/CoverageChoices';
import { OfferAdviceCard } from '../../components/sailings/OfferAdviceCard';
import { PreviewBanner } from '../../components/sailings/PreviewBanner';
import { RequiredTierCard } from '../../components/sailings/RequiredTierCard';
import { SaveButton, ShareButton } from '../../components/sailings/SailingActions';
import { SailingFacts } from '../../components/sailings/SailingFacts';
import { SailingLayout } from '../../components/sailings/SailingLayout';
import { TierTable } from '../../components/sailings/TierTable';
import type { Certificate } from '../../features/certificates/domain/certificate';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useSailingOffers } from '../../features/sailings/application/useSailingOffers';
import { getGuestCount } from '../../features/sailings/domain/guestCount';
import { createSnapshot } from '../../features/sailings/domain/savedSailingUpdates';
import type { StackScreenProps } from '../../navigation/routes';

export function SailingDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SailingDetail'>): ReactNode {
  const { sailing, certificateId, cruiseId } = route.params;
  const {
    certificates,
    isDeparted,
    unverifiedCertificates,
    coverages,
    selectedCoverage,
    selectCertificate,
    chartBundle,
    selectChart,
  } = useSailingOffers(sailing, route.params);
  const { chart } = chartBundle;
  const bundle = chartBundle.bundle.data;
  const guestCount = usePlayerData((data) =>
    getGuestCount(data.cruises, selectedCoverage?.certificate.cruiseId ?? cruiseId),
  );
  const bookedCertificate = usePlayerData((data) =>
    data.certificates.find(({ bookedSailing }) => bookedSailing?.id === sailing.id),
  );
  // Kept apart from the coverage, which ends while the sheet is open, once the certificate is booked.
  const [certificateToBook, setCertificateToBook] = useState<Certificate | null>(null);
  const knownBundles = [...(bundle ? [bundle] : []), ...coverages.map((item) => item.bundle)];

  return (
    <SailingLayout
      sailing={sailing}
      actions={
        <>
          <ShareButton sailing={sailing} />
          <SaveButton sailing={createSnapshot(sailing, knownBundles)} />
        </>
      }
      footer={selectedCoverage && <CallReservationsButton />}
    >
      {bookedCertificate && (
        <Banner
          icon="checkmark-circle"
          tone="success"
          title={`Booked with ${bookedCertificate.offerCode}`}
          action={{
            label: 'View',
            onPress: () =>
              navigation.navigate(
                'CertificateDetail',
                { certificateId: bookedCertificate.id },
                { pop: bookedCertificate.id === certificateId },
              ),
          }}
        />
      )}
      {selectedCoverage && (
        <OfferAdviceCard
          coverage={selectedCoverage}
          isVerified={!unverifiedCertificates.includes(selectedCoverage.certificate)}
          guestCount={guestCount}
          onMarkBooked={() => setCertificateToBook(selectedCoverage.certificate)}
        />
      )}
      {selectedCoverage && coverages.length > 1 && (
        <CoverageChoices
          coverages={coverages}
          selectedCoverage={selectedCoverage}
          onSelect={selectCertificate}
        />
      )}
      {!selectedCoverage && !bookedCertificate && !isDeparted && bundle?.chart && (
        <RequiredTierCard sailing={sailing} bundle={bundle} chart={bundle.chart} />
      )}
      {bundle &&
        unverifiedCertificates
          .filter((certificate) => certificate !== selectedCoverage?.certificate)
          .map(({ id, offerCode }) => (
            <Note
              key={id}
              text={`${offerCode} may cover this sailing. Its full list isn’t available, so ask reservations.`}
            />
          ))}
      <Section
        title="Cabin by tier"
        action={chart && <ChartPicker chart={chart} onSelect={selectChart} />}
      >
        <SavedCopyBanner resource={chartBundle.bundle} />
        {bundle ? (
          <>
            {cruiseId && <PreviewBanner cruiseId={cruiseId} bundleCode={bundle.code} />}
            <TierTable
              sailing={sailing}
              bundle={bundle}
              certificates={certificates}
              guestCount={guestCount}
            />
          </>
        ) : (
          <ChartFallback chartBundle={chartBundle} />
        )}
      </Section>
      {bundle && <SailingGoalAction sailing={sailing} bundle={bundle} cruiseId={cruiseId} />}
      <Section title="The sailing">
        <SailingFacts sailing={sailing} />
      </Section>
      {certificateToBook && (
        <MarkBookedSheet
          certificate={certificateToBook}
          sailing={sailing}
          onClose={() => setCertificateToBook(null)}
        />
      )}
    </SailingLayout>
  );
}
