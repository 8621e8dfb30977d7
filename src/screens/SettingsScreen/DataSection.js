import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../components/index.js';
import { deleteAllData, selectHasActiveRun } from '../../redux/index.js';
import { LinkRow, SettingsRow, SettingsSection } from './SettingsList.js';

export function DataSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasActiveRun = useSelector(selectHasActiveRun);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDelete() {
    setIsDialogVisible(false);
    dispatch(deleteAllData());
  }

  return (
    <>
      <SettingsSection title={t('settings.data')}>
        <LinkRow
          icon="shield-check-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon="file-document-outline"
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          icon="trash-can-outline"
          title={t('settings.deleteAll')}
          value={hasActiveRun ? t('settings.deleteAllUnavailable') : undefined}
          color={hasActiveRun ? 'onSurfaceVariant' : 'error'}
          disabled={hasActiveRun}
          onPress={() => setIsDialogVisible(true)}
        />
      </SettingsSection>
      {isDialogVisible && (
        <Dialog
          title={t('settings.deleteAllTitle')}
          body={t('settings.deleteAllBody')}
          actions={[
            { label: t('settings.deleteAllConfirm'), variant: 'danger', onPress: confirmDelete },
          ]}
          dismissLabel={t('common.cancel')}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
