import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="tabTitle" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </Row>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
