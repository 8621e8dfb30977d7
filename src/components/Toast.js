import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../redux/index.js';
import { Text } from './Text.js';

const DURATION_MS = 5000;

export function Toast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { messageName, isVisible } = useSelector(selectToast);
  return (
    <Snackbar
      visible={isVisible}
      duration={DURATION_MS}
      elevation={0}
      onDismiss={() => dispatch(toastDismissed())}
      style={styles.toast}
    >
      <Text variant="detail" color="inverseOnSurface">
        {messageName && t(`toasts.${messageName}`)}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The bottom margin clears the primary action.
  toast: { marginHorizontal: 20, marginBottom: 96, borderRadius: 14 },
});
