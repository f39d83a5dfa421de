import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatInteger } from '../../core/format/formatNumber';
import { listCertificatesByStatus } from '../../features/certificates/domain/certificateQueries';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { Tile } from '../display/Tile';
import { TextButton } from '../inputs/TextButton';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { CertificateList } from './CertificateList';

const MAX_ROW_COUNT = 3;

/** The home screen's most urgent certificates. Renders nothing if the player has no certificate. */
export function CertificateSection(): ReactNode {
  const navigation = useNavigation();
  const certificates = usePlayerData((data) => data.certificates);
  const activeCertificates = listCertificatesByStatus(certificates, 'active', useToday());
  const openAll = (): void => navigation.navigate('Certificates');

  if (certificates.length === 0) {
    return null;
  }
  if (activeCertificates.length === 0) {
    return (
      <Section title="Certificates">
        <ListCard>
          <ListRow
            title="Past certificates"
            subtitle={`${formatInteger(certificates.length)} booked or expired`}
            leading={<Tile icon="ticket" tone="neutral" />}
            onPress={openAll}
          />
        </ListCard>
      </Section>
    );
  }
  const linkLabel =
    activeCertificates.length > MAX_ROW_COUNT
      ? `See all ${formatInteger(certificates.length)}`
      : 'See all';
  return (
    <Section title="Certificates" action={<TextButton label={linkLabel} onPress={openAll} />}>
      <CertificateList certificates={activeCertificates.slice(0, MAX_ROW_COUNT)} />
    </Section>
  );
}
