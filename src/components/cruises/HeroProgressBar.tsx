import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Row';

interface HeroProgressBarProps {
  fraction: number;
  text: string;
  thresholdText: string | null;
}

export function HeroProgressBar({
  fraction,
  text,
  thresholdText,
}: HeroProgressBarProps): ReactNode {
  return (
    <>
      <ProgressBar isOnDark label={text} fraction={fraction} />
      <Row isSpaceBetween>
        <AppText variant="captionBold" color="onDark" maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
        {thresholdText !== null && (
          <AppText
            variant="captionBold"
            color="onDarkSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.threshold}
          >
            {thresholdText}
          </AppText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ threshold: { flexShrink: 0 } });
