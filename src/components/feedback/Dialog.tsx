import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useRequiredContext } from '../../core/react/useRequiredContext';
import type { Tone } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { Tile } from '../display/Tile';
import { Button, type ButtonVariant } from '../inputs/Button';
import { FadeIn } from '../layout/FadeIn';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

export interface DialogOptions<Value> {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  actions: { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

/** Resolves to the chosen action's value, or to null if the dialog is dismissed. */
export type ShowDialog = <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;

interface DialogRequest {
  options: DialogOptions<unknown>;
  onClose: (actionIndex: number | null) => void;
}

const DialogContext = createContext<ShowDialog | null>(null);

/** Shows dialogs one at a time, in the order of the requests. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const showDialog = useCallback<ShowDialog>(
    (options) =>
      new Promise((resolve) => {
        const request: DialogRequest = {
          options,
          onClose: (actionIndex) => {
            setRequests((pendingRequests) =>
              pendingRequests.filter((pendingRequest) => pendingRequest !== request),
            );
            resolve(actionIndex === null ? null : (options.actions[actionIndex]?.value ?? null));
          },
        };
        setRequests((pendingRequests) => [...pendingRequests, request]);
      }),
    [],
  );

  const [currentRequest] = requests;
  return (
    <DialogContext value={showDialog}>
      {children}
      {currentRequest && (
        <Overlay onBack={() => currentRequest.onClose(null)}>
          <Dialog {...currentRequest} />
        </Overlay>
      )}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

function Dialog({ options, onClose }: DialogRequest): ReactNode {
  const styles = useStyles();
  const { title, message, icon, tone, actions, dismissLabel = 'Cancel' } = options;
  const dismiss = (): void => onClose(null);
  return (
    <View style={styles.container}>
      <Scrim onPress={dismiss} />
      <FadeIn style={styles.frame}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.texts}>
              {icon && <Tile icon={icon} tone={tone} size={52} />}
              <AppText role="heading" variant="header" isCentered>
                {title}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {message}
              </AppText>
            </View>
            {actions.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => onClose(index)} />
            ))}
            <Button label={dismissLabel} variant="secondary" onPress={dismiss} />
          </ScrollView>
        </View>
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.section },
  frame: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  dialog: { flexShrink: 1 },
  content: { gap: spacing.sm, padding: spacing.screen },
  texts: { alignItems: 'center', gap: spacing.sm, paddingTop: 4, paddingBottom: spacing.md },
}));
