import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { IconButton } from '../inputs/IconButton';
import { Row } from '../layout/Row';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, actions }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            style={isNarrowWindow && styles.narrowSubtitle}
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  narrowSubtitle: { fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
  titles: { flex: 1, paddingLeft: 4 },
});
