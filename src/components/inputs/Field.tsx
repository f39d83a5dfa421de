import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { typography } from '../../theme/typography';
import { AppText } from '../display/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useFieldStyles();
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="textSecondary">
        {label}
      </AppText>
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.fill,
    borderColor: colors.fill,
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
