import type { Ref } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { GRADIENT } from '@/constants/colours';
import { TEXT_SCALE, TYPE, useColours } from '@/theme';

import { Announcement } from './Announcement';
import { useOnGradient } from './ground';

export type TextVariant = keyof typeof TYPE;

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  tone?: 'text' | 'secondary' | 'brand' | 'go' | 'info' | 'danger' | 'caution';
  /** For text on a tint or a fill. */
  colour?: string;
  centred?: boolean;
  /** Makes it a heading of that level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  /** A screen reader says it whenever it changes, on phones too. */
  'aria-live'?: 'polite' | 'assertive';
}

// Large type grows less, or one word would no longer fit a small phone.
const LARGEST_SIZE = 36;
const growthOf = (variant: TextVariant) =>
  Math.max(1, LARGEST_SIZE / TYPE[variant].fontSize);

export function textStyle(variant: TextVariant, growth = growthOf(variant)): TextStyle {
  const type = TYPE[variant];
  const scale = Math.min(TEXT_SCALE, growth);
  return {
    ...type,
    fontSize: type.fontSize * scale,
    lineHeight: type.lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  tone = 'text',
  colour,
  centred,
  heading,
  style,
  ...props
}: Props) {
  const colours = useColours();
  const ink = useOnGradient() ? GRADIENT.ink : colours[tone];
  const live = props['aria-live'];
  const text = (
    <NativeText
      maxFontSizeMultiplier={growthOf(variant)}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        textStyle(variant, props.maxFontSizeMultiplier ?? undefined),
        { color: colour ?? ink },
        centred && CENTRED,
        style,
      ]}
    />
  );
  return live ? (
    <>
      {text}
      <Announcement urgent={live === 'assertive'}>{props.children}</Announcement>
    </>
  ) : (
    text
  );
}

const CENTRED: TextStyle = { textAlign: 'center' };
