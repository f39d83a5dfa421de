import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { EmblemArt } from '../art/EmblemArt';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the caller supplies the illustration. */
  icon?: IconName;
}

/** An empty, error or permission state. `children` are the buttons for the next step. */
export function EmptyState({
  title,
  message,
  icon,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        {icon && <EmblemArt icon={icon} />}
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.lg },
  texts: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  message: { maxWidth: 320 },
});
