import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { sideAt } from '@/services/figure/areas';
import { makeStyles, RADIUS, SPACE } from '@/theme';
import type { BodyView } from '@/types/figure';

export function SideLabels({ view }: { view: BodyView }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[-1, 1].map((x) => (
        <Text
          key={x}
          variant="overline"
          tone="secondary"
          centred
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {`Your\n${sideAt(view, x)}`}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: SPACE.s,
    pointerEvents: 'none',
  },
  label: {
    padding: SPACE.xs,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
}));
