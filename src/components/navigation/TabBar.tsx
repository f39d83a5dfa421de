import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TabParamList } from '../../navigation/routes';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { ScalePressable } from '../inputs/ScalePressable';
import { useBottomInset } from '../layout/useContentPadding';

const TAB_ICONS = {
  Cruises: 'boat',
  Find: 'search',
  Saved: 'heart',
  Checklist: 'checkbox',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <View style={[styles.container, { paddingBottom: useBottomInset() }]}>
      {/* Fades out the content that scrolls below the bar. */}
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof TabParamList];
          const color = isSelected ? 'accentText' : 'textSecondary';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <ScalePressable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText
                variant="label"
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
              >
                {route.name}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.screen,
    alignItems: 'center',
  },
  fade: { position: 'absolute', inset: 0 },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.screen,
    height: sizes.tabBar,
    paddingHorizontal: 4,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 11 },
}));
