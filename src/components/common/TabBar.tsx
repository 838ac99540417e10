import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { makeStyles, RADIUS, SPACE, useColours } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The stock bar has a fixed height, which cuts off large text. */
export function TabBar({
  state,
  navigation,
  insets,
  icons,
}: BottomTabBarProps & { icons: Record<string, IconName> }) {
  const styles = useStyles();
  const { brand, secondary } = useColours();
  const { largeText } = useLayoutRoom();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        role="tablist"
        style={[styles.tabs, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const colour = active ? brand : secondary;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.mark, active && styles.active]}>
                <Icon name={icons[name] ?? 'circle'} colour={colour} size={26} />
              </View>
              {(active || !largeText) && (
                <Text variant="caption" colour={colour} style={styles.label}>
                  {name}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.line },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.s,
  },
  mark: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  active: { backgroundColor: colours.tints.brand.ground },
  label: { fontWeight: '600' },
}));
