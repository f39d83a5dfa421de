import { useState } from 'react';

import { useServices } from '../../core/services/ServicesContext';
import type { Certificate } from '../../features/certificates/domain/certificate';
import {
  applyDraft,
  createCertificate,
  type CertificateDraft,
} from '../../features/certificates/domain/certificateDraft';
import { listReplaceableCertificates } from '../../features/certificates/domain/certificateQueries';
import { saveCertificate } from '../../features/certificates/domain/certificateUpdates';
import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { isSameHolder } from '../../features/player/domain/holder';
import { useDialog, type DialogOptions } from '../feedback/Dialog';
import { playSuccessHaptic } from '../feedback/haptics';
import { showToast } from '../feedback/Toast';

function getReplaceDialog(
  offerCode: string,
  heldCertificates: Certificate[],
): DialogOptions<{ replacedId: string | null }> {
  const idsByCode = new Map(heldCertificates.map((held) => [held.offerCode, held.id]));
  const isSingle = heldCertificates.length === 1;
  return {
    icon: 'swap-horizontal',
    title: `This cruise already has ${isSingle ? 'a certificate' : 'certificates'}`,
    message: `Does ${offerCode} replace ${[...idsByCode.keys()].join(' or ')}, or did the casino give you ${isSingle ? 'both' : 'all of them'}?`,
    actions: [
      ...[...idsByCode].map(([code, replacedId]) => ({
        value: { replacedId },
        label: isSingle ? 'Replace' : `Replace ${code}`,
      })),
      {
        value: { replacedId: null },
        label: isSingle ? 'Keep both' : 'Keep all',
        variant: 'secondary',
      },
    ],
  };
}

/** The returned function resolves to the certificate's id, or to null if the player cancels. */
export function useSaveCertificate(
  editedCertificate: Certificate | null,
): (draft: CertificateDraft) => Promise<string | null> {
  const { clock, generateId } = useServices();
  const showDialog = useDialog();
  const updateData = useUpdatePlayerData();
  const certificates = usePlayerData((data) => data.certificates);
  // One id for the life of the screen, so that a double tap saves one certificate.
  const [newId] = useState(() => generateId());

  return async (draft) => {
    const certificate = editedCertificate
      ? applyDraft(editedCertificate, draft, clock.getNow())
      : createCertificate(draft, newId, clock.getNow());
    const isAlreadyOnCruise =
      editedCertificate?.cruiseId === draft.cruiseId &&
      isSameHolder(editedCertificate.holderName, draft.holderName);
    const heldCertificates = isAlreadyOnCruise
      ? []
      : listReplaceableCertificates(certificates, certificate);
    const choice =
      heldCertificates.length === 0
        ? { replacedId: null }
        : await showDialog(getReplaceDialog(draft.offerCode, heldCertificates));
    if (!choice) {
      return null;
    }

    void updateData((data) => saveCertificate(data, certificate, choice.replacedId)).then(
      (isSaved) => {
        if (isSaved) {
          playSuccessHaptic();
          showToast({ message: 'Certificate saved' });
        }
      },
    );
    return certificate.id;
  };
}
