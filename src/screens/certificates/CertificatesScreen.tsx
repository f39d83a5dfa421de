import type { ReactNode } from 'react';

import { CertificateList } from '../../components/certificates/CertificateList';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Button } from '../../components/inputs/Button';
import { IconButton } from '../../components/inputs/IconButton';
import { TextButton } from '../../components/inputs/TextButton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/navigation/StackHeader';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { listCertificatesByStatus } from '../../features/certificates/domain/certificateQueries';
import { useCruise } from '../../features/cruises/application/useCruise';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import type { StackScreenProps } from '../../navigation/routes';

const SECTIONS = [
  { status: 'active', title: 'To book' },
  { status: 'booked', title: 'Booked' },
  { status: 'expired', title: 'Expired' },
] as const;

export function CertificatesScreen({
  navigation,
  route,
}: StackScreenProps<'Certificates'>): ReactNode {
  const today = useToday();
  const cruise = useCruise(route.params?.cruiseId);
  const cruiseId = cruise?.id;
  const allCertificates = usePlayerData((data) => data.certificates);
  const certificates = cruise
    ? allCertificates.filter((certificate) => certificate.cruiseId === cruiseId)
    : allCertificates;
  const isEmpty = certificates.length === 0;

  const openForm = (): void => navigation.navigate('CertificateForm', { cruiseId });
  const scanButton = (
    <Button
      label="Scan Desk QR"
      icon="qr-code"
      onPress={() => navigation.navigate('ScanQr', { cruiseId })}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Certificates"
          subtitle={cruise ? `Earned on ${cruise.shipName}` : undefined}
          actions={!isEmpty && <IconButton icon="add" label="Type a code" onPress={openForm} />}
        />
      }
      footer={!isEmpty && scanButton}
    >
      {isEmpty && (
        <EmptyState
          icon="ticket"
          title={cruise ? 'None from this cruise yet' : 'No certificates yet'}
          message="Scan the QR code at the casino desk, and Tierline keeps the offer code, its sailings and the deadline."
        >
          {scanButton}
          <Button label="Type a code" icon="keypad" variant="secondary" onPress={openForm} />
        </EmptyState>
      )}
      {SECTIONS.map(({ status, title }) => {
        const sectionCertificates = listCertificatesByStatus(certificates, status, today);
        return (
          sectionCertificates.length > 0 && (
            <Section key={status} title={title}>
              <CertificateList certificates={sectionCertificates} />
            </Section>
          )
        );
      })}
      {certificates.length < allCertificates.length && (
        <TextButton label="See all certificates" onPress={() => navigation.push('Certificates')} />
      )}
    </Screen>
  );
}
