import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { Touchable } from '../controls/Touchable';

/** The `tabBar` of the bottom tab navigator. Each screen sets `title` and `iconName` options. */
export const AppTabBar = ({ state, descriptors, navigation, insets }) => {
  const selectTab = (route, isSelected) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <AppIcon name={iconName} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                style={isSelected && styles.selectedTitle}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs / 2, height: 62 },
  selectedTitle: { fontFamily: fonts.bold },
});
