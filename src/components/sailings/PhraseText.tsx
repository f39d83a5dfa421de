import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../display/AppText';

const SEPARATOR_WIDTH = 11;

/** Secondary text whose lines break between the phrases that " · " separates, not within one. */
export function PhraseText({ text }: { text: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={text} style={styles.clip}>
      <View style={styles.phrases}>
        {text.split(' · ').map((phrase, index) => (
          <View key={index} style={styles.phrase}>
            <AppText variant="caption" color="textSecondary" isCentered style={styles.separator}>
              ·
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {phrase}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flexShrink: 1, overflow: 'hidden' },
  // Every phrase starts with a separator, and the margin moves the first of each line out of view.
  phrases: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  phrase: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
});
