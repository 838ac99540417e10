// What a browser would hide.
import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, processColor, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/theme';

import { Notice, Screen, Text } from '..';
import { TapShield } from '../TapShield';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const show = (content) => render(content, { wrapper: ThemeProvider });

beforeEach(() => announce.mockClear());

test('an error is spoken at once, and again when it comes back', () => {
  show(<Notice tint="danger">{null}</Notice>);
  for (const error of ['Not saved', 'Not saved', null, 'Not saved']) {
    screen.rerender(<Notice tint="danger">{error}</Notice>);
  }
  expect(announce.mock.calls).toEqual(Array(2).fill(['Not saved', { queue: false }]));
});

test('live text is spoken in its turn, whenever it changes', () => {
  const places = (count) => (
    <Text aria-live="polite">
      {count} of <Text>3</Text> places{count > 2 && '!'}
    </Text>
  );
  show(places(1));
  screen.rerender(places(2));
  expect(announce.mock.calls).toEqual([
    ['1 of 3 places', { queue: true }],
    ['2 of 3 places', { queue: true }],
  ]);
});

test('a screen under another one stays quiet', () => {
  show(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice>Behind</Notice>
    </NavigationContext>
  );
  expect(announce).not.toHaveBeenCalled();
});

// Follows ViewShadowNode.cpp and BackgroundStyleApplicator.kt in react-native, and
// GestureHandlerOrchestrator.kt in react-native-gesture-handler.
test('the tap shield is a native view, with a background that Android keeps', () => {
  const { collapsable, style } = render(<TapShield />).toJSON().props;
  expect(collapsable).toBe(false);
  const argb = processColor(StyleSheet.flatten(style).backgroundColor);
  expect(Math.floor(argb / 2 ** 24)).toBe(1);
});

test.each([true, false])(
  'a turned phone’s notch hides nothing (scroll: %s)',
  (scroll) => {
    show(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 47, right: 21 }}>
        <Screen title="Title" scroll={scroll} footer={<Text>Footer</Text>}>
          <Text>Body</Text>
        </Screen>
      </SafeAreaInsetsContext>
    );
    const stylesAbove = (node) =>
      node ? [StyleSheet.flatten(node.props.style), ...stylesAbove(node.parent)] : [];
    for (const text of ['Title', 'Body', 'Footer']) {
      expect(stylesAbove(screen.getByText(text))).toContainEqual(
        expect.objectContaining({ marginLeft: 47, marginRight: 21 })
      );
    }
  }
);
