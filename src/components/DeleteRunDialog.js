import { useTranslation } from 'react-i18next';
import { formatDate, formatRunDistance } from '../format/index.js';
import { Dialog } from './Dialog.js';

export function DeleteRunDialog({ run, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const confirmDelete = () => {
    onDismiss();
    onConfirm();
  };
  return (
    <Dialog
      title={t('summary.deleteTitle')}
      body={t('summary.deleteBody', {
        distance: formatRunDistance(run.distanceM),
        date: formatDate(run.startedAt, 'day'),
      })}
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: confirmDelete }]}
      dismissLabel={t('common.cancel')}
      onDismiss={onDismiss}
    />
  );
}
