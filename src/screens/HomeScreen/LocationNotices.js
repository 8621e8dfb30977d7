import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Dialog, InfoCard, LOCATION_ICONS } from '../../components/index.js';
import { canTrack, openSystemSettings } from '../../redux/index.js';

export function LocationCard({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (status === 'granted' || status === 'undetermined') return null;
  const { title, body } = t(`locationAccess.${status}`, { returnObjects: true });
  return (
    <InfoCard
      icon={LOCATION_ICONS[status]}
      iconColor={canTrack(status) ? 'paceFast' : 'error'}
      title={title}
      body={body}
      label={`${title}. ${body} ${t('common.openSettings')}`}
      onPress={() => dispatch(openSystemSettings())}
    />
  );
}

/** Explains why Start did nothing. */
export function LocationDialog({ status, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const textKey = `locationAccess.${status}`;
  const openSettings = () => {
    onDismiss();
    dispatch(openSystemSettings());
  };
  return (
    <Dialog
      title={t(`${textKey}.title`)}
      body={t(`${textKey}.body`)}
      actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
      dismissLabel={t('locationAccess.notNow')}
      onDismiss={onDismiss}
    />
  );
}
