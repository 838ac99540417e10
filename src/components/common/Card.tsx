import { View, type ViewProps } from 'react-native';

import type { Tint } from '@/constants/colours';
import { makeStyles, RADIUS, SHADOW, SPACE, useColours } from '@/theme';

import { OnGradient } from './ground';
import { Icon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';

interface Props extends ViewProps {
  /** A tinted band across the top that says what kind of card this is. */
  strip?: { tint: Tint; icon: IconName; label: string };
  /** No padding, for content that runs to the edge. */
  flush?: boolean;
}

export function Card({ strip, flush, style, children, ...props }: Props) {
  const styles = useStyles();
  const tint = useColours().tints[strip?.tint ?? 'neutral'];
  return (
    <OnGradient value={false}>
      <View {...props} style={[styles.card, style]}>
        {strip && (
          <Inline style={[styles.strip, { backgroundColor: tint.ground }]}>
            <Icon name={strip.icon} colour={tint.ink} size={20} />
            <Fill>
              <Text variant="overline" colour={tint.ink}>
                {strip.label}
              </Text>
            </Fill>
          </Inline>
        )}
        {flush ? children : <View style={styles.body}>{children}</View>}
      </View>
    </OnGradient>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.quiet,
    overflow: 'hidden',
  },
  strip: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  body: { padding: SPACE.l, gap: SPACE.s },
}));
