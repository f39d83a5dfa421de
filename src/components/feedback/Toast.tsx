import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TextButton } from '../inputs/TextButton';

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accentText' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

interface ToastOptions {
  message: string;
  kind?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  const isBrief = !options.action && options.kind !== 'error';
  Toast.show({ type: 'app', props: options, visibilityTime: isBrief ? 2500 : 6000 });
}

function ToastCard({ message, kind = 'success', action }: ToastOptions): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon {...TOAST_ICONS[kind]} size={22} />
      <AppText variant="captionBold" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

const INSTANT_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactNode {
  // Below the header, so that a toast never covers the back button.
  const topOffset = useSafeAreaInsets().top + sizes.touchTarget + spacing.screen;
  const animationConfig = useReducedMotion() ? INSTANT_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} animationConfig={animationConfig} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '90%',
    maxWidth: 420,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
