import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';

interface LowerTierSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Narrow enough to share a line with the fare note. */
export function LowerTierSwitch({ value, onChange }: LowerTierSwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.control}
      onPress={() => onChange(!value)}
    >
      <AppText variant="label" style={styles.label}>
        {'Include\nlower tiers'}
      </AppText>
      <Switch
        accessibilityLabel="Include lower tiers"
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.onDark}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
  },
  label: { textAlign: 'right' },
});
