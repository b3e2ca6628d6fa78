import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createThemedStyles, Icon, PressableScale, Text, type IconComponent } from '@xomnho/design';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { TabRoutes } from './routes';

// The labels clear iOS's home indicator inside its inset. Android's navigation bar fills its inset.
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 10;

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  chat: MessageCircle,
  money: Wallet,
  assistants: Store,
  calendar: CalendarDays,
  settings: Settings,
};

export function TabBar({ insets, navigation, state }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number]): void {
    // Nested stacks and lists listen for tabPress to return to their start.
    navigation.emit({ canPreventDefault: true, target: route.key, type: 'tabPress' });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSubtle';
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            testID={`tab-${name}`}
            style={styles.tab}
            onPress={() => selectTab(route)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={TAB_ICONS[name]} size={22} color={color} />
            </View>
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {t(`common.tab.${name}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing[2],
    paddingTop: 6,
  },
  pill: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: 30,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  selectedPill: { backgroundColor: colors.accentSurface },
  tab: { alignItems: 'center', flex: 1 },
}));
