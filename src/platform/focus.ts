import { AccessibilityInfo, type Text } from 'react-native';

export const moveFocusTo = (node: Text) =>
  AccessibilityInfo.sendAccessibilityEvent(node, 'focus');
