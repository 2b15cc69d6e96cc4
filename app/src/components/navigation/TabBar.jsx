import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radius, space, TOUCH_SIZE } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  khata: 'book',
  bill: 'receipt',
  stock: 'cube',
  reports: 'bar-chart',
  settings: 'settings',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const tab = name.toLowerCase();
          const active = index === state.index;
          const ink = active ? colors.primaryDark : colors.onPrimary;
          return (
            <Touchable
              key={key}
              testID={`tab-${tab}`}
              role="tab"
              aria-selected={active}
              label={t(`tabs.${tab}`)}
              style={[styles.tab, active && styles.activeTab]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={active ? ICONS[tab] : `${ICONS[tab]}-outline`} color={ink} />
              <AppText
                variant="tab"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {t(`tabs.${tab}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { paddingHorizontal: space.sm, paddingTop: space.sm, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    ...cardShadow,
  },
  // Tabs share the spare width, so a long Tamil label borrows from a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: 2,
    borderRadius: radius.control,
  },
  activeTab: { backgroundColor: colors.card },
});
