import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { FadeIn } from './FadeIn';
import { useBottomInset, useContentPadding } from './useContentPadding';

interface ScreenProps {
  /** A `StackHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False if the child is a list, which then applies `useContentPadding` itself. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentPadding = useContentPadding();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: top + spacing.sm }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              contentPadding,
              footer ? styles.aboveFooter : null,
            ]}
          >
            <FadeIn style={styles.content}>{children}</FadeIn>
          </ScrollView>
        ) : (
          <FadeIn style={styles.list}>{children}</FadeIn>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  aboveFooter: { paddingBottom: spacing.screen },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: 2 },
  list: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
