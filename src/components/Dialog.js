import { ScrollView } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { createThemedStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/**
 * Shown while mounted. `actions` are Button props, most important first. A button labelled
 * `dismissLabel` follows them and calls `onDismiss`, as the backdrop and the back button do.
 */
export function Dialog({ title, body, actions, dismissLabel, onDismiss }) {
  const styles = useStyles();
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="onSurfaceVariant" style={styles.body}>
            {body}
          </Text>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="text" size="small" label={dismissLabel} onPress={onDismiss} />
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: { maxHeight: '90%', backgroundColor: colors.surface },
  scroll: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: 24, paddingBottom: 12 },
  body: { marginBottom: 12 },
}));
