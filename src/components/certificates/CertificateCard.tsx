import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { countDaysBetween, type CalendarDate } from '../../core/dates/calendarDate';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatFullDate, formatMonth } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import {
  getCertificateStatus,
  type Certificate,
} from '../../features/certificates/domain/certificate';
import type { Deadline } from '../../features/certificates/domain/certificateDraft';
import { formatCountdown } from '../../features/certificates/domain/certificateLabels';
import { certificateColors } from '../../theme/certificateColors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IconButton } from '../inputs/IconButton';
import { Row } from '../layout/Row';
import { copyText } from './copyText';

const MAX_CODE_FONT_SIZE = 42;
/** The width of a bold capital or digit, as a fraction of the font size. */
const CODE_CHARACTER_WIDTH = 0.74;
const NOTCH_SIZE = 24;

interface CertificateCardProps extends Pick<
  Certificate,
  'offerCode' | 'month' | 'tierCode' | 'bookedAt'
> {
  /** Null for an unsaved certificate that has no date yet. */
  deadline: Deadline | null;
}

export function CertificateCard({
  offerCode,
  month,
  tierCode,
  bookedAt,
  deadline,
}: CertificateCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const status = deadline ? getCertificateStatus({ ...deadline, bookedAt }, today) : 'active';
  const date = bookedAt ?? deadline?.bookBy;

  const codeWidth = useWindowDimensions().width - 4 * spacing.screen - sizes.touchTarget;
  const fontSize = Math.min(
    MAX_CODE_FONT_SIZE,
    codeWidth / (offerCode.length * CODE_CHARACTER_WIDTH),
  );

  return (
    <LinearGradient
      colors={certificateColors.gradients[status]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <View style={styles.upperPart}>
        <Row isSpaceBetween>
          <Row style={styles.tierBadge}>
            <Icon name="ribbon" size={14} color="onDark" />
            <AppText variant="label" color="onDark" maxFontSizeMultiplier={1.5}>
              {tierCode === null ? 'Offer' : `Tier ${tierCode}`}
            </AppText>
          </Row>
          {month !== null && (
            <AppText variant="captionBold" color="onAccent" maxFontSizeMultiplier={1.5}>
              {formatMonth(month)}
            </AppText>
          )}
        </Row>
        <View>
          <AppText variant="sectionLabel" color="onAccent">
            Offer code
          </AppText>
          <Row isSpaceBetween>
            <AppText
              variant="display"
              color="onAccent"
              allowFontScaling={false}
              style={[styles.code, { fontSize }]}
            >
              {offerCode}
            </AppText>
            <View style={styles.copyButton}>
              <IconButton
                icon="copy-outline"
                label="Copy offer code"
                variant="plain"
                color="onAccent"
                onPress={() => void copyText(offerCode)}
              />
            </View>
          </Row>
        </View>
      </View>
      <Perforation />
      <Row accessible isSpaceBetween style={styles.lowerPart}>
        <View style={styles.deadline}>
          <Row isWrapping style={styles.deadlineLabel}>
            <AppText variant="sectionLabel" color="onAccent">
              {bookedAt === null ? 'Book by' : 'Booked on'}
            </AppText>
            {bookedAt === null && deadline?.isBookByEstimated && (
              <View style={styles.estimateBadge}>
                <AppText variant="label" color="onAccent">
                  Estimated
                </AppText>
              </View>
            )}
          </Row>
          <AppText variant="header" color="onAccent" maxFontSizeMultiplier={1.5}>
            {date ? formatFullDate(date) : 'Add the date below'}
          </AppText>
        </View>
        {deadline && <Countdown bookBy={deadline.bookBy} bookedAt={bookedAt} today={today} />}
      </Row>
    </LinearGradient>
  );
}

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={certificateColors.perforation}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </Row>
  );
}

function Countdown({
  today,
  ...dates
}: Pick<Certificate, 'bookBy' | 'bookedAt'> & { today: CalendarDate }): ReactNode {
  const styles = useStyles();
  const dayCount = countDaysBetween(today, dates.bookBy);
  const isCounting = dates.bookedAt === null && dayCount > 0;
  const dayUnit = dayCount === 1 ? 'day left' : 'days left';
  const icon = dayCount === 0 ? 'alarm' : 'hourglass-outline';
  return (
    <View style={styles.countdown}>
      {isCounting ? (
        <AppText variant="title" color="onAccent" style={styles.dayCount}>
          {formatInteger(dayCount)}
        </AppText>
      ) : (
        <Icon name={dates.bookedAt ? 'checkmark-circle' : icon} size={26} color="onAccent" />
      )}
      <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.5}>
        {isCounting ? dayUnit : formatCountdown(dates, today)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: certificateColors.ornament,
  },
  outerCircle: { width: 236, height: 236, top: -112, right: -92 },
  innerCircle: { width: 140, height: 140, top: -64, right: -40 },
  upperPart: { gap: spacing.screen, padding: spacing.screen, paddingBottom: 4 },
  tierBadge: {
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    backgroundColor: colors.onAccent,
    borderRadius: radii.pill,
  },
  code: { letterSpacing: 0 },
  copyButton: { backgroundColor: certificateColors.buttonFill, borderRadius: radii.tile },
  perforation: { gap: 0, marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  dashes: { flex: 1 },
  lowerPart: { alignItems: 'flex-end', padding: spacing.screen, paddingTop: 2 },
  deadline: { flex: 1, gap: 2 },
  deadlineLabel: { gap: spacing.xs },
  estimateBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: certificateColors.buttonFill,
    borderRadius: radii.pill,
  },
  countdown: { alignItems: 'flex-end' },
  dayCount: { fontSize: 26, lineHeight: 30 },
}));
