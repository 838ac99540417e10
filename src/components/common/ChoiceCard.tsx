import type { StyleProp, ViewStyle } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { makeStyles, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

import { OnGradient, useOnGradient } from './ground';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  /** Marks the answer that was given before. */
  selected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** An answer that one tap gives: large on the gradient, compact and outlined elsewhere. */
export function ChoiceCard({
  title,
  description,
  icon,
  selected,
  onPress,
  style,
}: Props) {
  const styles = useStyles();
  const { short, largeText } = useLayoutRoom();
  const raised = useOnGradient();
  const large = raised && !short;
  const shown = selected ? 'check-circle' : icon;
  return (
    <Touchable
      aria-label={[title, description, selected && 'chosen'].filter(Boolean).join(', ')}
      haptic="medium"
      onPress={onPress}
      style={[
        styles.card,
        raised && styles.raised,
        large && styles.large,
        selected && styles.selected,
        style,
      ]}
    >
      <OnGradient value={false}>
        {shown && (selected || !largeText) && (
          <Icon name={shown} size={large ? 40 : 24} />
        )}
        <Fill>
          <Text variant={large ? 'title' : 'label'}>{title}</Text>
          {description && (
            <Text
              variant={raised ? 'body' : 'caption'}
              tone={selected ? 'text' : 'secondary'}
            >
              {description}
            </Text>
          )}
        </Fill>
      </OnGradient>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.button,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  raised: {
    gap: SPACE.m,
    minHeight: 68,
    paddingHorizontal: SPACE.l,
    borderColor: colours.card,
    boxShadow: SHADOW.choice,
  },
  large: {
    gap: SPACE.gutter,
    minHeight: 104,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.choice,
  },
  selected: { borderColor: colours.brand, backgroundColor: colours.tints.brand.ground },
}));
