import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { formatWeekdayDate } from '../../core/dates/formatDate';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { NightPoints } from '../../features/cruises/domain/pointsSeries';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/Section';
import { useContentPadding } from '../layout/useContentPadding';

function NightLogRow({ log, nightNumber, change }: NightPoints): ReactNode {
  const navigation = useNavigation();
  const dateText = formatWeekdayDate(log.date);
  return (
    <ListRow
      aria-label={`Night ${nightNumber}, ${dateText}, ${formatCount(log.machineTotal, 'point')}${change < 0 ? ', lower than before' : ''}`}
      title={dateText}
      leading={<Tile tone="neutral" text={String(nightNumber)} size={38} />}
      trailing={
        <>
          {change < 0 ? (
            <Pill tone="warning" label="Lower" />
          ) : (
            <Pill tone="success" label={`+${formatInteger(change)}`} />
          )}
          <AppText variant="rowTitle" isTabular style={{ minWidth: 46, textAlign: 'right' }}>
            {formatInteger(log.machineTotal)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('LogNight', { cruiseId: log.cruiseId, date: log.date })}
    />
  );
}

interface NightLogListProps {
  series: NightPoints[];
  emptyMessage: string;
}

/** The nightly log, latest first. `children` scroll above it. */
export function NightLogList({
  series,
  emptyMessage,
  children,
}: PropsWithChildren<NightLogListProps>): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  return (
    <FlashList
      data={[...series].reverse()}
      keyExtractor={({ log }) => log.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === series.length - 1 && styles.lastRow,
          ]}
        >
          <NightLogRow {...item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="Nightly log" />
        </View>
      }
      ListEmptyComponent={
        <ListCard>
          <ListRow
            leading={<Tile tone="neutral" icon="moon" />}
            title="No nights logged yet"
            subtitle={emptyMessage}
          />
        </ListCard>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.lg, paddingTop: 2, paddingBottom: spacing.sm },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
