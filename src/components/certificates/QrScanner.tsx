import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INVALID_CODE_MESSAGE } from '../../features/certificates/domain/certificateDraft';
import { scannerColors } from '../../theme/certificateColors';
import { heroColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Sheet } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { IconButton } from '../inputs/IconButton';
import { Row } from '../layout/Row';
import { useBottomInset } from '../layout/useContentPadding';
import { OfferCodeEntry } from './OfferCodeEntry';
import { Viewfinder } from './Viewfinder';

/** How long the error stays after the camera last saw the refused code. */
const REJECTION_DURATION_MS = 2500;

interface QrScannerProps {
  /** False while the system asks for permission. */
  isCameraAllowed: boolean;
  /** Returns false to refuse the payload. */
  onScan: (payload: string) => boolean;
  onSubmitText: (text: string) => string | null;
  onCameraError: () => void;
}

export function QrScanner({
  isCameraAllowed,
  onScan,
  onSubmitText,
  onCameraError,
}: QrScannerProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomInset();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [isRejected, showRejection] = useRejection();

  const handleBarcode = ({ data }: BarcodeScanningResult): void => {
    if (!onScan(data)) {
      showRejection();
    }
  };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isCameraAllowed && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={isEntryOpen ? undefined : handleBarcode}
          onMountError={onCameraError}
        />
      )}
      <LinearGradient
        colors={scannerColors.vignette}
        style={[styles.controls, { paddingTop, paddingBottom }]}
      >
        <Row isSpaceBetween>
          <IconButton
            icon="close"
            label="Close scanner"
            variant="onDark"
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="header" color="onDark" maxFontSizeMultiplier={1.4}>
            Scan Desk QR
          </AppText>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant="onDark"
            color={isTorchOn ? 'accent' : 'onDark'}
            isDisabled={!isCameraAllowed}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <View style={styles.center}>
          <Viewfinder />
          <Row style={[styles.hint, isRejected && styles.rejectionHint]}>
            {isRejected && <Icon name="alert-circle" size={18} color="onAccent" />}
            <AppText variant="captionBold" color={isRejected ? 'onAccent' : 'onDark'} isCentered>
              {isRejected ? INVALID_CODE_MESSAGE : 'Point at the code on the casino desk'}
            </AppText>
          </Row>
        </View>
        <Button
          label="Type the code instead"
          icon="keypad"
          variant="onDark"
          onPress={() => setIsEntryOpen(true)}
        />
      </LinearGradient>
      {isEntryOpen && (
        <Sheet title="Type the code" onClose={() => setIsEntryOpen(false)}>
          <OfferCodeEntry hasAutoFocus onSubmit={onSubmitText} />
        </Sheet>
      )}
    </View>
  );
}

/** The camera reports a code on every frame, which must extend one error and not repeat it. */
function useRejection(): [isRejected: boolean, showRejection: () => void] {
  const [isRejected, setIsRejected] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);
  useEffect(() => {
    if (isRejected) {
      AccessibilityInfo.announceForAccessibility(INVALID_CODE_MESSAGE);
    }
  }, [isRejected]);

  const showRejection = (): void => {
    setIsRejected(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsRejected(false), REJECTION_DURATION_MS);
  };
  return [isRejected, showRejection];
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: heroColors.sky[1] },
  controls: { flex: 1, paddingHorizontal: spacing.screen },
  // The padding balances the hint, so that the viewfinder is at the center of the camera image.
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.section,
    paddingTop: 62,
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: scannerColors.hintFill,
    borderRadius: radii.pill,
  },
  rejectionHint: { backgroundColor: heroColors.sun[0] },
});
