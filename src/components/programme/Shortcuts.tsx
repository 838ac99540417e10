import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Icon, Inline, Text, Touchable } from '@/components/common';
import { SPACE } from '@/theme';

const SHORTCUTS = [
  { route: 'PainMap', label: 'Pain Map', icon: 'human' },
  { route: 'Measures', label: 'Measures', icon: 'clipboard-check-outline' },
  { route: 'Report', label: 'Report', icon: 'file-document-outline' },
] as const;

export function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Card flush>
      <Inline gap="xs" wrap>
        {SHORTCUTS.map(({ route, label, icon }) => (
          <Touchable
            key={route}
            aria-label={label}
            onPress={() => navigation.navigate(route)}
            style={styles.shortcut}
          >
            <Icon name={icon} size={26} />
            <Text variant="strong" centred>
              {label}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, padding: SPACE.s },
});
