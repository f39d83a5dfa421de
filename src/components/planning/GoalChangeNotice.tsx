import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GoalChange } from '../../features/planning/domain/goalLabels';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { TextButton } from '../inputs/TextButton';
import { Row } from '../layout/Row';
import { LabeledLine } from './LabeledLine';

interface GoalChangeNoticeProps {
  change: GoalChange;
  onAcknowledge: () => void;
}

export function GoalChangeNotice({ change, onAcknowledge }: GoalChangeNoticeProps): ReactNode {
  const styles = useStyles();
  const { cause, previousText, currentText } = change;
  return (
    <View aria-live="polite" style={styles.notice}>
      <Row isSpaceBetween>
        <AppText variant="captionBold" color="warning" style={styles.cause}>
          {cause}
        </AppText>
        <TextButton label="Got it" color="warning" onPress={onAcknowledge} />
      </Row>
      {previousText !== null && <LabeledLine label="Before" text={previousText} />}
      <LabeledLine label={previousText === null ? 'Still' : 'Now'} text={currentText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: 4,
    padding: spacing.lg,
    paddingTop: 2,
    backgroundColor: colors.warningTint,
    borderRadius: radii.tile,
  },
  cause: { paddingVertical: spacing.xs },
}));
