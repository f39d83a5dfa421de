import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraProblem } from '../../features/certificates/application/useCameraAccess';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Tile } from '../display/Tile';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { TextButton } from '../inputs/TextButton';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { StackHeader } from '../navigation/StackHeader';
import { OfferCodeEntry } from './OfferCodeEntry';

const PERMISSION_REASON =
  'Tierline uses it only to read the desk’s QR code, and keeps no pictures.';

const EXPLANATIONS = {
  notAllowed: { icon: 'camera', title: 'Camera access is off', message: PERMISSION_REASON },
  blocked: {
    icon: 'camera',
    title: 'Camera access is off',
    message: `Turn it on in your phone’s settings. ${PERMISSION_REASON}`,
  },
  unavailable: {
    icon: 'videocam-off',
    title: 'The camera didn’t start',
    message: 'This phone may have none, or another app is using it.',
  },
} as const;

function openSystemSettings(): void {
  openSettings().catch(() =>
    showToast({ kind: 'error', message: 'Open your phone’s settings and choose Tierline.' }),
  );
}

interface CameraFallbackProps {
  problem: CameraProblem;
  onRetry: () => void;
  onSubmitText: (text: string) => string | null;
}

/** Explains why there is no camera, and takes the code as text. */
export function CameraFallback({ problem, onRetry, onSubmitText }: CameraFallbackProps): ReactNode {
  const { icon, title, message } = EXPLANATIONS[problem];
  const actions = {
    notAllowed: { label: 'Allow camera', onPress: onRetry },
    blocked: { label: 'Open phone settings', onPress: openSystemSettings },
    unavailable: { label: 'Retry', onPress: onRetry },
  };
  return (
    <Screen header={<StackHeader title="Scan Desk QR" />}>
      <Card style={styles.card}>
        <Row style={styles.explanation}>
          <Tile icon={icon} />
          <View style={styles.texts}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          </View>
        </Row>
        <Button {...actions[problem]} variant="secondary" />
        {problem === 'notAllowed' && <TextButton {...actions.blocked} />}
      </Card>
      <Section title="Or type the code">
        <View style={styles.entry}>
          <OfferCodeEntry onSubmit={onSubmitText} />
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  explanation: { paddingBottom: spacing.md, alignItems: 'flex-start', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  entry: { gap: spacing.lg },
});
