import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatNearbyDate } from '../../core/dates/formatDate';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getCruiseStatus } from '../../features/cruises/domain/cruiseDates';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { Tile } from '../display/Tile';
import { showToast } from '../feedback/Toast';
import { ScalePressable } from '../inputs/ScalePressable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, isPrimary, onPress }: ActionTileProps): ReactNode {
  return (
    <ScalePressable label={label} onPress={onPress} style={styles.action}>
      <Tile icon={icon} tone={isPrimary ? 'solid' : 'accent'} size={56} />
      <AppText variant="label" isCentered maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

export function CruiseActions({ cruise }: { cruise: Cruise }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isUpcoming = getCruiseStatus(cruise, today) === 'upcoming';
  const params = { cruiseId: cruise.id };

  const openLogNight = (): void =>
    isUpcoming
      ? showToast({
          kind: 'info',
          message: `You can log points from ${formatNearbyDate(cruise.sailDate, today)}, when you sail.`,
        })
      : navigation.navigate('LogNight', params);

  return (
    <View style={styles.row}>
      <ActionTile
        label="Log Tonight"
        icon="add-circle"
        isPrimary={!isUpcoming}
        onPress={openLogNight}
      />
      <ActionTile
        label="Tier Chart"
        icon="podium"
        isPrimary={isUpcoming}
        onPress={() => navigation.navigate('TierChart', params)}
      />
      <ActionTile
        label="Scan Desk QR"
        icon="qr-code"
        onPress={() => navigation.navigate('ScanQr', params)}
      />
      <ActionTile
        label="Certificates"
        icon="ticket"
        onPress={() => navigation.navigate('Certificates', params)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs, paddingVertical: 2 },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  label: { letterSpacing: -0.2 },
});
