import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { IconButton } from '../inputs/IconButton';
import { Row } from '../layout/Row';
import { useBottomInset } from '../layout/useContentPadding';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

const SPRING = { damping: 30, stiffness: 320, mass: 1, overshootClamping: true };
const DISMISS_DISTANCE = 90;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Shown between the title and the close button. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted and its screen is focused. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  return useIsFocused() ? (
    <Overlay onBack={props.onClose}>
      <SheetFrame {...props} />
    </Overlay>
  ) : null;
}

/** The sheet without the overlay, for a route with a transparent presentation. */
export function SheetFrame({
  title,
  onClose,
  headerAction,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(useReducedMotion() ? 0 : height);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // `onClose` may ask first and leave the sheet open.
      offset.set(withSpring(0, SPRING));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: top + spacing.sm }]}
    >
      <Scrim onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: bottomInset }, animatedStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <AppText
                role="heading"
                variant="header"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              {headerAction}
              <IconButton
                icon="close"
                label="Close"
                variant="plain"
                color="textSecondary"
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  header: { gap: 2, paddingLeft: spacing.screen, paddingRight: spacing.xs, paddingVertical: 4 },
  title: { flexGrow: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: 2 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
}));
