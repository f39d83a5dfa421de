import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** A line of secondary information below a card. */
export function Note({
  text,
  icon = 'information-circle-outline',
  color = 'textSecondary',
}: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: 2 },
});
