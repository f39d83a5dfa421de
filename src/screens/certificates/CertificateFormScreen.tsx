import type { ReactNode } from 'react';

import { CertificateFields } from '../../components/certificates/CertificateFields';
import { OfferCodeField } from '../../components/certificates/OfferCodeEntry';
import { useSaveCertificate } from '../../components/certificates/useSaveCertificate';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { useCertificate } from '../../features/certificates/application/useCertificate';
import { useCertificateForm } from '../../features/certificates/application/useCertificateForm';
import { useCruise } from '../../features/cruises/application/useCruise';
import type { StackScreenProps } from '../../navigation/routes';

export function CertificateFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<'CertificateForm'>): ReactNode {
  const { offerCode = '', cruiseId } = 'certificateId' in params ? {} : params;
  const certificate = useCertificate('certificateId' in params ? params.certificateId : null);
  const cruise = useCruise(cruiseId);
  const form = useCertificateForm(certificate ? { certificate } : { offerCode, cruise });
  const saveCertificate = useSaveCertificate(certificate);
  const allowLeaving = useDiscardGuard(form.hasEdits);

  const submitForm = async (): Promise<void> => {
    const draft = form.validate();
    const certificateId = draft && (await saveCertificate(draft));
    if (certificateId === null || !navigation.isFocused()) {
      return;
    }
    allowLeaving();
    if (certificate) {
      navigation.goBack();
    } else {
      navigation.replace('CertificateDetail', { certificateId });
    }
  };

  return (
    <Screen
      header={<StackHeader title={certificate ? 'Edit Certificate' : 'Add Certificate'} />}
      footer={<Button label="Save" onPress={() => void submitForm()} />}
    >
      <OfferCodeField
        value={form.values.codeText}
        error={form.codeError}
        onChangeText={(codeText) => form.updateValues({ codeText })}
      />
      <CertificateFields form={form} />
    </Screen>
  );
}
