import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { Icon, Text, Touchable, type IconName } from '../common';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Explore: 'compass',
  Encyclopedia: 'fish',
  Logbook: 'book-open-page-variant',
  Profile: 'account-circle',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const selectTab = () => {
          // useScrollToTop listens to this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={TAB_ICONS[name]}
                color={isSelected ? 'primary' : 'onPrimary'}
              />
            </View>
            <Text
              variant="small"
              color="onPrimary"
              weight={isSelected ? 'bold' : 'regular'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.onPrimary },
}));
