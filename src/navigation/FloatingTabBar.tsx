import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TALK_BUTTON_SIZE, useStyles } from './FloatingTabBar.styles';
import { IconButton, SpringPressable, Text } from '../components/shared';
import { useTabBarOffset } from '../hooks/useTabBarClearance';
import { useTheme } from '../theme';
import type { TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

// Below this width, the longest label fits only with smaller margins and type.
const MIN_REGULAR_WIDTH = 370;

const TAB_ICONS = {
  ConversationList: 'chatbubbles-outline',
  MyApps: 'grid-outline',
  Calendar: 'calendar-clear-outline',
  SmartHome: 'home-outline',
} as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isCompact={isCompact}
      isSelected={index === state.index}
      onPress={() => {
        // `useScrollToTop` listens for this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  const middleIndex = tabs.length / 2;

  return (
    <View style={[styles.bar, isCompact && styles.compactBar, { bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
        <View style={styles.talkButtonSpacer} />
        {tabs.slice(middleIndex)}
      </View>
      {/* A tab list may contain only tabs, so the button is positioned over it. */}
      <IconButton
        icon="mic"
        iconSize={22}
        size={TALK_BUTTON_SIZE}
        variant="filled"
        label={t('tabs.talk')}
        onPress={() => navigation.navigate('TalkMode')}
        style={styles.talkButton}
      />
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isCompact: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isCompact, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Ionicons name={TAB_ICONS[name]} size={26} color={colors[color]} aria-hidden />
      {/* As in the system's tab bars, the label keeps its size; iOS enlarges it on a long press. */}
      <Text
        weight={isSelected ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
