import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, createThemedStyles, SCREEN_MARGIN } from '../theme/index.js';

const MIN_BOTTOM_PADDING = 16;

export const useBottomPadding = () => Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);

/** The themed background, clear of the status bar unless `isFullBleed`. */
export function Screen({ isFullBleed, ...props }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, !isFullBleed && { paddingTop: top }]} {...props} />;
}

/** A scrolling column of cards. Without a footer below it, it clears the home bar itself. */
export function ScreenBody({ hasFooter, children, ...props }) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, !hasFooter && { paddingBottom: bottomPadding }]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the primary action below the scrolling content. */
export function ScreenFooter({ style, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP },
}));
