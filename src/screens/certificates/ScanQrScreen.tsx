import { useRef, type ReactNode } from 'react';

import { CameraFallback } from '../../components/certificates/CameraFallback';
import { QrScanner } from '../../components/certificates/QrScanner';
import { playSuccessHaptic } from '../../components/feedback/haptics';
import { useCameraAccess } from '../../features/certificates/application/useCameraAccess';
import { useFindEarningCruise } from '../../features/certificates/application/useFindEarningCruise';
import { useKnownCodes } from '../../features/certificates/application/useKnownCodes';
import { INVALID_CODE_MESSAGE } from '../../features/certificates/domain/certificateDraft';
import {
  isChartCode,
  readOfferCode,
  readTypedOfferCode,
} from '../../features/certificates/domain/qrPayload';
import type { StackScreenProps } from '../../navigation/routes';

export function ScanQrScreen({ navigation, route }: StackScreenProps<'ScanQr'>): ReactNode {
  const camera = useCameraAccess();
  const knownCodes = useKnownCodes();
  const findEarningCruise = useFindEarningCruise(route.params?.cruiseId);
  // The camera reports a code on every frame, also while this screen is leaving.
  const hasOpenedCode = useRef(false);

  const openCode = (code: string | null): boolean => {
    if (code !== null && !hasOpenedCode.current) {
      hasOpenedCode.current = true;
      playSuccessHaptic();
      const cruiseId = findEarningCruise(code)?.id;
      if (isChartCode(code)) {
        navigation.replace('TierChart', { scannedChartCode: code, cruiseId });
      } else {
        navigation.replace('CertificateDetail', { offerCode: code, cruiseId });
      }
    }
    return code !== null;
  };
  const submitText = (text: string): string | null =>
    openCode(readTypedOfferCode(text, knownCodes)) ? null : INVALID_CODE_MESSAGE;

  if (camera.status !== 'asking' && camera.status !== 'allowed') {
    return (
      <CameraFallback problem={camera.status} onRetry={camera.retry} onSubmitText={submitText} />
    );
  }
  return (
    <QrScanner
      isCameraAllowed={camera.status === 'allowed'}
      onScan={(payload) => openCode(readOfferCode(payload, knownCodes))}
      onSubmitText={submitText}
      onCameraError={camera.reportCameraError}
    />
  );
}
