import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Icon, Text } from '../../components/index.js';
import {
  requestRecap,
  selectCanRequestRecap,
  selectIsPro,
  selectRemainingFreeRecapCount,
} from '../../redux/index.js';

function useTexts(status) {
  const { t } = useTranslation();
  const isPro = useSelector(selectIsPro);
  const count = useSelector(selectRemainingFreeRecapCount);
  if (status !== 'absent')
    return { title: t(`recap.${status}`), detail: t(`recap.${status}Detail`) };
  const allowance = count > 0 ? t('recap.remaining', { count }) : t('recap.noneLeft');
  return { title: t('recap.prompt'), detail: isPro ? t('recap.pro') : allowance };
}

/** The offer of a recap. `status` is 'absent', 'loading' or 'failed'. */
export function RecapPrompt({ runId, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canRequest = useSelector(selectCanRequestRecap);
  const { title, detail } = useTexts(status);
  const hasFailed = status === 'failed';
  const openRecap = () =>
    canRequest ? dispatch(requestRecap(runId)) : navigation.navigate('Paywall');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name={hasFailed ? 'wifi-off' : 'creation'} color={hasFailed ? 'error' : 'primary'} />
        <View aria-live="polite" style={styles.text}>
          <Text variant="subtitle" size={16}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        </View>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : (
          <Button
            variant="tonal"
            size="small"
            label={t(hasFailed ? 'recap.retry' : 'recap.action')}
            onPress={openRecap}
          />
        )}
      </View>
      <Text variant="caption" size={13} color="onSurfaceVariant">
        {t('recap.disclosure')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  spinner: { width: 48, height: 48 },
});
