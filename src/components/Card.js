import { View } from 'react-native';
import { CARD_RADIUS, createThemedStyles } from '../theme/index.js';
import { Touchable } from './Touchable.js';

/** With `onPress`, the whole card is one control and takes Touchable's props. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 18, borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
}));
