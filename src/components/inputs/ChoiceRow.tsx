import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon } from '../display/Icon';
import { ListRow } from '../layout/ListRow';

type ChoiceRole = 'radio' | 'checkbox';

export function ChoiceMark({
  role,
  isChecked,
}: {
  role: ChoiceRole;
  isChecked: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, role === 'radio' && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

interface ChoiceRowProps {
  role: ChoiceRole;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, trailing = null, ...rowProps }: ChoiceRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      leading={<ChoiceMark role={rowProps.role} isChecked={isChecked} />}
      trailing={trailing}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.controlBorder,
    borderWidth: 2,
    borderRadius: 8,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
