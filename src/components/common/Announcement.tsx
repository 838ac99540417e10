import { NavigationContext } from '@react-navigation/native';
import { Children, isValidElement, useContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useOnStage } from './Offstage';

const wordsOf = (content: ReactNode): string =>
  Children.toArray(content)
    .map((part) =>
      isValidElement<{ children?: ReactNode }>(part) ? wordsOf(part.props.children) : part
    )
    .join('');

interface Props {
  /** It cuts off what is being said. */
  urgent: boolean;
  children: ReactNode;
}

/**
 * Draws nothing. A phone's screen reader says the words when they appear or change: iOS has
 * no live regions, and React Native's Text has none on Android either.
 */
export function Announcement({ urgent, children }: Props) {
  const navigation = useContext(NavigationContext);
  const words = useOnStage() && wordsOf(children);
  useEffect(() => {
    if (words && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: !urgent });
    }
  }, [navigation, urgent, words]);
  return null;
}
