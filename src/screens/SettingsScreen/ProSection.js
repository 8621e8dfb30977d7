import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/index.js';
import { restorePurchases, selectIsPro, toastShown } from '../../redux/index.js';
import { LinkRow, SettingsRow, SettingsSection } from './SettingsList.js';

export function ProSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPro = useSelector(selectIsPro);
  const [isRestoring, setIsRestoring] = useState(false);

  async function requestRestore() {
    setIsRestoring(true);
    dispatch(toastShown(await dispatch(restorePurchases())));
    setIsRestoring(false);
  }

  return (
    <SettingsSection title={t('settings.pro')}>
      {isPro ? (
        <SettingsRow icon="creation" title={t('settings.plan')} value={t('settings.proPlan')}>
          <Icon name="check-circle" color="paceOn" size={22} />
        </SettingsRow>
      ) : (
        <LinkRow
          icon="creation"
          title={t('settings.plan')}
          value={t('settings.freePlan')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <SettingsRow
        icon="restore"
        title={t('settings.restore')}
        disabled={isRestoring}
        onPress={requestRestore}
      >
        {isRestoring && <ActivityIndicator color={colors.primary} />}
      </SettingsRow>
    </SettingsSection>
  );
}
