import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { AppSwitch } from '../inputs/AppSwitch';

interface LowerTierSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Narrow enough to share a line with the fare note. */
export function LowerTierSwitch({ value, onChange }: LowerTierSwitchProps): ReactNode {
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
      <AppSwitch label="Include lower tiers" value={value} onChange={onChange} />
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
