import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useCertificateForm } from '../../features/certificates/application/useCertificateForm';
import { useFindEarningCruise } from '../../features/certificates/application/useFindEarningCruise';
import { useOffer } from '../../features/certificates/application/useOffer';
import {
  getCodeFields,
  parseCertificateCode,
} from '../../features/certificates/domain/certificateDraft';
import { findHeldCertificate } from '../../features/certificates/domain/certificateQueries';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { parseHolderName } from '../../features/player/domain/holder';
import { Banner } from '../feedback/Banner';
import { useDialog } from '../feedback/Dialog';
import { Sheet } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { IconButton } from '../inputs/IconButton';
import { ListCard } from '../layout/Card';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../navigation/StackHeader';
import { CertificateCard } from './CertificateCard';
import { CertificateFields } from './CertificateFields';
import { OfferCodeEntry } from './OfferCodeEntry';
import { BrowseSailingsRow, OfferPdfRow } from './OfferRows';
import { OfferStatus } from './OfferStatus';
import { useSaveCertificate } from './useSaveCertificate';

interface UnsavedCertificateProps {
  scannedCode: string;
  cruiseId: string | undefined;
  /** Called with the certificate that was saved, or that the player already holds. */
  onOpenCertificate: (certificateId: string) => void;
}

/** Certificate Detail for a scanned code, until the player saves it. */
export function UnsavedCertificate({
  scannedCode,
  cruiseId,
  onOpenCertificate,
}: UnsavedCertificateProps): ReactNode {
  const findEarningCruise = useFindEarningCruise(cruiseId);
  const form = useCertificateForm({
    offerCode: scannedCode,
    cruise: findEarningCruise(scannedCode),
  });
  const offerCode = form.values.codeText;
  const holderName = parseHolderName(form.values.holderText);
  const holderLabel = useHolderLabel(holderName);
  const lookup = useOffer(offerCode);
  const saveCertificate = useSaveCertificate(null);
  const [isEditingCode, setIsEditingCode] = useState(false);
  const heldCertificate = usePlayerData((data) =>
    findHeldCertificate(data.certificates, {
      offerCode,
      cruiseId: form.values.cruiseId,
      holderName,
    }),
  );

  const saveForm = async (): Promise<string | null> => {
    const draft = form.validate();
    return draft && saveCertificate(draft);
  };
  const saveAndOpen = async (): Promise<void> => {
    const certificateId = await saveForm();
    if (certificateId !== null) {
      onOpenCertificate(certificateId);
    }
  };
  const changeCode = (text: string): string | null => {
    const { code, error } = parseCertificateCode(text);
    if (code !== null) {
      form.updateValues({ codeText: code });
      setIsEditingCode(false);
    }
    return error;
  };

  const isRepeatedScan = heldCertificate?.cruiseId === form.values.cruiseId && !form.hasEdits;
  useUnsavedGuard(!isRepeatedScan, offerCode, saveForm);

  return (
    <Screen
      header={
        <StackHeader
          title="Certificate"
          subtitle={holderLabel ? `${holderLabel} · Not saved yet` : 'Not saved yet'}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit offer code"
              onPress={() => setIsEditingCode(true)}
            />
          }
        />
      }
      footer={
        <Button
          label={heldCertificate ? 'Save as another certificate' : 'Save certificate'}
          icon="checkmark-circle"
          variant={heldCertificate ? 'secondary' : 'primary'}
          onPress={() => void saveAndOpen()}
        />
      }
    >
      {heldCertificate && (
        <Banner
          icon="ticket"
          tone="success"
          title="You already have this code"
          message="Save it only if you have two."
          action={{ label: 'Open', onPress: () => onOpenCertificate(heldCertificate.id) }}
        />
      )}
      <CertificateCard
        offerCode={offerCode}
        {...getCodeFields(offerCode)}
        bookedAt={null}
        deadline={form.deadline}
      />
      <CertificateFields form={form} />
      <OfferStatus {...lookup} />
      <ListCard>
        <BrowseSailingsRow offerCode={offerCode} offer={lookup.offer} />
        <OfferPdfRow offer={lookup.offer} />
      </ListCard>
      {isEditingCode && (
        <Sheet title="Edit offer code" onClose={() => setIsEditingCode(false)}>
          <OfferCodeEntry initialText={offerCode} hasAutoFocus onSubmit={changeCode} />
        </Sheet>
      )}
    </Screen>
  );
}

function useUnsavedGuard(
  isEnabled: boolean,
  offerCode: string,
  saveForm: () => Promise<string | null>,
): void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  usePreventRemove(isEnabled, async ({ data }) => {
    const choice = await showDialog({
      icon: 'ticket',
      title: 'Save this certificate?',
      message: `${offerCode} isn’t saved yet, so you won’t be reminded of its deadline.`,
      actions: [
        { value: 'save', label: 'Save' },
        { value: 'discard', label: 'Discard', variant: 'destructive' },
      ],
    });
    if (choice === 'discard' || (choice === 'save' && (await saveForm()) !== null)) {
      navigation.dispatch(data.action);
    }
  });
}
