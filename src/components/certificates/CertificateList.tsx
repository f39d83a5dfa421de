import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import {
  getCertificateStatus,
  type Certificate,
} from '../../features/certificates/domain/certificate';
import {
  formatCountdown,
  formatDeadlineSummary,
  isDeadlineNear,
} from '../../features/certificates/domain/certificateLabels';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';

const STATUS_TILES = {
  active: { icon: 'ticket', tone: 'accent' },
  booked: { icon: 'checkmark-circle', tone: 'success' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
} as const;

function CertificateRow({ certificate }: { certificate: Certificate }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const holderLabel = useHolderLabel(certificate.holderName);
  const isNarrowWindow = useIsNarrowWindow();
  const status = getCertificateStatus(certificate, today);
  const summary = formatDeadlineSummary(certificate, today);
  const isUrgent = status === 'active' && isDeadlineNear(certificate.bookBy, today);
  const defaultTone = status === 'booked' ? 'success' : 'neutral';

  return (
    <ListRow
      title={certificate.offerCode}
      titleColor={status === 'expired' ? 'textSecondary' : 'text'}
      subtitle={holderLabel ? `${holderLabel} · ${summary}` : summary}
      leading={!isNarrowWindow && <Tile {...STATUS_TILES[status]} />}
      trailing={
        <Pill
          label={formatCountdown(certificate, today)}
          tone={isUrgent ? 'warning' : defaultTone}
          icon={isUrgent ? 'time' : undefined}
        />
      }
      onPress={() => navigation.navigate('CertificateDetail', { certificateId: certificate.id })}
    />
  );
}

export function CertificateList({ certificates }: { certificates: Certificate[] }): ReactNode {
  return (
    <ListCard>
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
    </ListCard>
  );
}
