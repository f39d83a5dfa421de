import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { PhraseText } from '../sailings/PhraseText';

/** One side of a two-line comparison. */
export function LabeledLine({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Row style={styles.line}>
      <AppText variant="captionBold" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.text}>
        <PhraseText text={text} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  label: { minWidth: 48, flexShrink: 0 },
  text: { flex: 1 },
});
