import { View } from 'react-native';
import { createThemedStyles } from '../theme/index.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** An icon, a title and a short explanation. With `onPress` it is a link, and shows a chevron. */
export function InfoCard({ icon, iconColor = 'primary', title, body, isTonal, ...props }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isTonal && styles.tonal]} {...props}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <Text variant="subtitle" color={isTonal ? 'primary' : 'onSurface'}>
          {title}
        </Text>
        <Text variant="caption" size={15} color={isTonal ? 'primary' : 'onSurfaceVariant'}>
          {body}
        </Text>
      </View>
      {props.onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="primary" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 14, paddingVertical: 16 },
  tonal: { backgroundColor: colors.primaryContainer },
  text: { flex: 1, gap: 2 },
  chevron: { alignSelf: 'center', marginHorizontal: -6 },
}));
