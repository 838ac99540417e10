import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { makeStyles, SPACE, ThemeProvider } from '@/theme';

import { GradientFill } from './GradientFill';
import { OnGradient } from './ground';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { TapShield } from './TapShield';

interface Props extends Partial<HeaderProps> {
  /** All gradient; a gradient header over a grey page; or near-black. */
  look?: 'guided' | 'everyday' | 'exercising';
  /** More for the header, under the title. */
  banner?: ReactNode;
  /** The main buttons. They stay in view, unless large text needs the room. */
  footer?: ReactNode;
  /** For a footer of one short button, which stays in view with large text too. */
  pinFooter?: boolean;
  /** False when the child is a list that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  /** The content returns to the top when this changes, as between questions. */
  scrollKey?: string | number;
  children: ReactNode;
}

function Frame({
  look = 'everyday',
  title,
  banner,
  footer,
  pinFooter,
  scroll = true,
  scrollKey,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const allScrolls = useLayoutRoom().largeText && scroll;
  const footerScrolls = allScrolls && !pinFooter;
  const everyday = look === 'everyday';
  // A turned phone has its notch or buttons at a side. The gradient still runs under them.
  const sides = { marginLeft: insets.left, marginRight: insets.right };

  const top = (
    <OnGradient value={look !== 'exercising'}>
      <View>
        {everyday && <GradientFill />}
        <View style={[sides, !allScrolls && { paddingTop: insets.top }]}>
          {title && <ScreenHeader title={title} {...header} />}
          {banner && <View style={styles.banner}>{banner}</View>}
        </View>
      </View>
    </OnGradient>
  );
  const bottom = footer && <View style={[styles.footer, sides]}>{footer}</View>;

  return (
    <OnGradient value={look === 'guided'}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
        {look === 'guided' && <GradientFill />}
        {allScrolls ? (
          <View style={{ height: insets.top }}>{everyday && <GradientFill />}</View>
        ) : (
          top
        )}
        {scroll ? (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {allScrolls && top}
            <View
              style={[styles.grow, styles.content, sides, everyday && styles.belowHeader]}
            >
              {children}
            </View>
            {footerScrolls && bottom}
          </ScrollView>
        ) : (
          <View style={[styles.fill, sides]}>{children}</View>
        )}
        {!footerScrolls && bottom}
        {!aboveTabs && <View style={{ height: insets.bottom }} />}
        {scrollKey !== undefined && <TapShield key={`shield-${scrollKey}`} />}
      </KeyboardAvoidingView>
    </OnGradient>
  );
}

export function Screen(props: Props) {
  const frame = <Frame {...props} />;
  return props.look === 'exercising' ? (
    <ThemeProvider dark>{frame}</ThemeProvider>
  ) : (
    frame
  );
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  banner: { gap: SPACE.m, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.l },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.m },
  belowHeader: { gap: SPACE.l, paddingVertical: SPACE.l },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.l,
  },
}));
