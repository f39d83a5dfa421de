import type { ReactNode } from 'react';

import { MissingCertificate } from '../../components/certificates/MissingCertificate';
import { SavedCertificate } from '../../components/certificates/SavedCertificate';
import { UnsavedCertificate } from '../../components/certificates/UnsavedCertificate';
import { useCertificate } from '../../features/certificates/application/useCertificate';
import type { StackScreenProps } from '../../navigation/routes';

export function CertificateDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'CertificateDetail'>): ReactNode {
  const certificate = useCertificate('certificateId' in params ? params.certificateId : null);

  if ('offerCode' in params) {
    return (
      <UnsavedCertificate
        key={params.offerCode}
        scannedCode={params.offerCode}
        cruiseId={params.cruiseId}
        onOpenCertificate={(certificateId) => navigation.replaceParams({ certificateId })}
      />
    );
  }
  return certificate ? <SavedCertificate certificate={certificate} /> : <MissingCertificate />;
}
