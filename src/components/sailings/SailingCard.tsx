import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import type { SailingDetails } from '../../core/api/types';
import {
  formatSailingSchedule,
  formatSailingTitle,
  formatShipAndPort,
} from '../../features/sailings/domain/sailingLabels';
import { spacing } from '../../theme/metrics';
import { RegionThumbnail } from '../art/RegionArt';
import { AppText } from '../display/AppText';
import { ScalePressable } from '../inputs/ScalePressable';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useIsLargeText } from '../layout/useWindowSizeClass';

export const THUMBNAIL_SIZE = 72;

interface SailingCardProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  sailing: SailingDetails;
  /** A line below the ship, such as the offer to ask for. */
  caption?: string;
  isMuted?: boolean;
  pills: ReactNode;
  /** Plain `IconButton`s. */
  actions: ReactNode;
  onPress: () => void;
}

export function SailingCard({
  sailing,
  caption,
  isMuted,
  pills,
  actions,
  ...pressableProps
}: SailingCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const title = formatSailingTitle(sailing);
  const shipAndPort = formatShipAndPort(sailing);
  const schedule = formatSailingSchedule(sailing);
  return (
    <Card style={styles.card}>
      <ScalePressable
        {...pressableProps}
        label={[title, shipAndPort, schedule, caption].filter(Boolean).join(', ')}
        style={styles.summary}
      >
        {!isLargeText && (
          <View style={isMuted && styles.muted}>
            <RegionThumbnail region={sailing.region} size={THUMBNAIL_SIZE} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="label" color={isMuted ? 'textSecondary' : 'accentText'}>
            {schedule}
          </AppText>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {shipAndPort}
          </AppText>
          {caption ? <AppText variant="label">{caption}</AppText> : null}
        </View>
      </ScalePressable>
      <View style={styles.footer}>
        <Row isWrapping style={styles.pills}>
          {pills}
        </Row>
        {actions}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg, paddingBottom: 2 },
  muted: { opacity: 0.45 },
  texts: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 2,
    paddingBottom: 2,
  },
  pills: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});
