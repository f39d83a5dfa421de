import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SailingDetails } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import { hasDeparted } from '../../features/sailings/domain/listing';
import {
  formatSailingTitle,
  formatShipAndPort,
} from '../../features/sailings/domain/sailingLabels';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RegionBanner } from '../art/RegionArt';
import { AppText } from '../display/AppText';
import { Banner } from '../feedback/Banner';
import { IconButton } from '../inputs/IconButton';
import { FadeIn } from '../layout/FadeIn';
import { Row } from '../layout/Row';
import { useBottomInset } from '../layout/useContentPadding';
import { PhraseText } from './PhraseText';

const BANNER_HEIGHT = 184;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
/** The scroll offset at which the content reaches the toolbar. */
const COLLAPSE_OFFSET = BANNER_HEIGHT - radii.sheet - TOOLBAR_HEIGHT;

interface SailingLayoutProps {
  sailing: SailingDetails;
  /** `IconButton`s. */
  actions: ReactNode;
  footer?: ReactNode;
}

/** A screen whose illustration runs under the status bar, with a toolbar that turns solid on scroll. */
export function SailingLayout({
  sailing,
  actions,
  footer,
  children,
}: PropsWithChildren<SailingLayoutProps>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const title = formatSailingTitle(sailing);

  return (
    <View style={styles.screen}>
      <Row style={[styles.toolbar, { paddingTop: top + spacing.sm }, isCollapsed && styles.solid]}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <AppText
          aria-hidden
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.toolbarTitle}
        >
          {isCollapsed ? title : ''}
        </AppText>
        {actions}
      </Row>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: spacing.screen + (footer ? 0 : bottomInset) }}
      >
        <RegionBanner region={sailing.region} height={top + BANNER_HEIGHT} />
        <View style={styles.panel}>
          <FadeIn style={[styles.column, styles.content]}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <PhraseText text={`${formatShipAndPort(sailing)} · ${formatCruiseDates(sailing)}`} />
            </View>
            {hasDeparted(sailing, today) && (
              <Banner icon="time" title="This sailing has departed" />
            )}
            {children}
          </FadeIn>
        </View>
      </ScrollView>
      {footer ? (
        <View style={[styles.column, { paddingTop: spacing.sm, paddingBottom: bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  solid: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
  toolbarTitle: { flex: 1, paddingLeft: 4 },
  panel: {
    marginTop: -radii.sheet,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  content: { gap: spacing.lg, paddingTop: spacing.screen },
  titles: { gap: 2 },
}));
