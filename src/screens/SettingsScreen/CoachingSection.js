import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/index.js';
import { PACE_TOLERANCE_SEC_PER_KM } from '../../pacing/index.js';
import {
  openSystemSettings,
  selectAreNotificationsAllowed,
  selectSettings,
  settingsChanged,
  speakSample,
} from '../../redux/index.js';
import { LinkRow, SettingsRow, SettingsSection, SwitchRow } from './SettingsList.js';

const TOGGLE_ICONS = {
  voiceOn: 'account-voice',
  splitsOn: 'flag-checkered',
  autoPauseOn: 'pause-circle-outline',
};

export function CoachingSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const areNotificationsAllowed = useSelector(selectAreNotificationsAllowed);
  return (
    <SettingsSection title={t('settings.coaching')}>
      {Object.entries(TOGGLE_ICONS).map(([name, icon]) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`settings.${name}`)}
          isOn={settings[name]}
          onChange={(isOn) => dispatch(settingsChanged({ [name]: isOn }))}
        />
      ))}
      <SettingsRow
        icon="volume-high"
        title={t('settings.testVoice')}
        onPress={() => dispatch(speakSample(t('settings.voiceSample')))}
      >
        <Icon name="play-circle-outline" color="primary" />
      </SettingsRow>
      {!areNotificationsAllowed && (
        <LinkRow
          icon="bell-off-outline"
          title={t('settings.notification')}
          value={t('settings.notificationOff')}
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      <SettingsRow
        icon="target"
        title={t('settings.tolerance')}
        value={t('settings.toleranceValue', { seconds: PACE_TOLERANCE_SEC_PER_KM })}
      />
      <SettingsRow icon="ruler" title={t('settings.units')} value={t('units.km')} />
    </SettingsSection>
  );
}
