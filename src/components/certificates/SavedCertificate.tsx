import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { useCertificateOffer } from '../../features/certificates/application/useOffer';
import { useReservationsNumber } from '../../features/certificates/application/useReservationsNumber';
import {
  getCertificateStatus,
  type Certificate,
} from '../../features/certificates/domain/certificate';
import { deleteCertificate } from '../../features/certificates/domain/certificateUpdates';
import { useCruise } from '../../features/cruises/application/useCruise';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Banner } from '../feedback/Banner';
import { useDialog } from '../feedback/Dialog';
import { showToast } from '../feedback/Toast';
import { IconButton } from '../inputs/IconButton';
import { TextButton } from '../inputs/TextButton';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../navigation/StackHeader';
import { DeadlineReminderWarning } from '../reminders/DeadlineReminderWarning';
import { NextReminderNote } from '../reminders/NextReminderNote';
import { BookedSailingCard } from './BookedSailingCard';
import { CallReservationsButton } from './CallReservationsButton';
import { CertificateCard } from './CertificateCard';
import { EstimatedDeadlineCard } from './EstimatedDeadlineCard';
import { MarkBookedSheet } from './MarkBookedSheet';
import { BrowseSailingsRow, OfferPdfRow } from './OfferRows';
import { OfferStatus } from './OfferStatus';
import { useBookingActions } from './useBookingActions';

/** Certificate Detail for a certificate that the player holds. */
export function SavedCertificate({ certificate }: { certificate: Certificate }): ReactNode {
  const status = getCertificateStatus(certificate, useToday());
  const lookup = useCertificateOffer(certificate);
  const { id, offerCode, bookedSailing, isBookByEstimated } = certificate;

  return (
    <Screen
      header={<CertificateHeader certificate={certificate} />}
      footer={<CallReservationsButton variant={status === 'active' ? 'primary' : 'secondary'} />}
    >
      <CertificateCard {...certificate} deadline={certificate} />
      {status === 'active' && <DeadlineReminderWarning />}
      {status !== 'booked' && isBookByEstimated && (
        <EstimatedDeadlineCard certificate={certificate} />
      )}
      {status === 'expired' && !isBookByEstimated && (
        <Banner
          icon="hourglass-outline"
          tone="neutral"
          title="The booking window has closed"
          message="Booked in time? You can still mark it."
        />
      )}
      {status === 'active' && <OfferStatus {...lookup} />}
      {bookedSailing && (
        <BookedSailingCard
          certificate={certificate}
          sailing={bookedSailing}
          bundleCode={lookup.offer?.bundleCode}
        />
      )}
      <ListCard>
        <BrowseSailingsRow offerCode={offerCode} offer={lookup.offer} certificateId={id} />
        <OfferPdfRow offer={lookup.offer} />
        <BookingRow certificate={certificate} isExpired={status === 'expired'} />
      </ListCard>
      <NextReminderNote certificateId={id} />
      <ReservationsNote />
      <DeleteCertificateButton certificate={certificate} />
    </Screen>
  );
}

function CertificateHeader({ certificate }: { certificate: Certificate }): ReactNode {
  const navigation = useNavigation();
  const cruise = useCruise(certificate.cruiseId);
  const subtitleParts = [
    useHolderLabel(certificate.holderName),
    cruise && `Earned on ${cruise.shipName}`,
  ];
  return (
    <StackHeader
      title="Certificate"
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit certificate"
          onPress={() => navigation.navigate('CertificateForm', { certificateId: certificate.id })}
        />
      }
    />
  );
}

function BookingRow({
  certificate,
  isExpired,
}: {
  certificate: Certificate;
  isExpired: boolean;
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { revertBooking } = useBookingActions(certificate);
  if (certificate.bookedAt !== null) {
    return (
      <ListRow
        title="Mark not booked"
        subtitle="If it was a mistake, or you canceled"
        leading={<Tile icon="arrow-undo" />}
        trailing={null}
        onPress={() => void revertBooking()}
      />
    );
  }
  return (
    <>
      <ListRow
        title="Mark booked"
        subtitle={isExpired ? 'Keeps a record of the sailing' : 'Stops the deadline reminders'}
        leading={<Tile icon="checkmark-circle" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MarkBookedSheet certificate={certificate} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ReservationsNote(): ReactNode {
  const number = useReservationsNumber();
  return (
    number && (
      <Note
        icon="call-outline"
        text={
          number.isCustom
            ? `Your own number: ${number.phone}`
            : `${number.region}: ${number.phone}\n${number.hours}`
        }
      />
    )
  );
}

function DeleteCertificateButton({ certificate }: { certificate: Certificate }): ReactNode {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const updateData = useUpdatePlayerData();
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'error',
      title: `Delete ${certificate.offerCode}?`,
      message: 'This removes it and its reminders from this phone. The casino still has it.',
      actions: [{ value: true, label: 'Delete', variant: 'destructive' }],
    });
    if (!isConfirmed) {
      return;
    }
    navigation.goBack();
    if (await updateData((data) => deleteCertificate(data, certificate.id))) {
      showToast({ message: 'Certificate deleted' });
    }
  };
  return (
    <TextButton label="Delete certificate" color="error" onPress={() => void confirmDeletion()} />
  );
}
