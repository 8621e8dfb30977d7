import { View } from 'react-native';
import { CARD_RADIUS, createThemedStyles } from '../theme/index.js';
import { Lanes } from './Lanes.js';

/** The blue card that holds a screen's main figure. `action` sits in its top trailing corner. */
export function HeroCard({ action, style, contentStyle, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.content, contentStyle]}>{children}</View>
      <Lanes />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.heroBackground,
  },
  content: { flexShrink: 1, padding: 22, paddingRight: 6 },
  action: { position: 'absolute', top: 12, right: 12 },
}));
