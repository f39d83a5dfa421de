import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !action && styles.headerWithoutAction]}>
      <AppText role="heading" variant="sectionLabel" color="textSecondary">
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: 2,
  },
  headerWithoutAction: { paddingTop: spacing.xs },
});
