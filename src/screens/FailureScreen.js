import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/index.js';

const ICONS = { database: 'database-alert-outline', render: 'alert-circle-outline' };

/** `cause` is 'database' or 'render'. */
export function FailureScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={ICONS[cause]}
        title={t(`failure.${cause}.title`)}
        body={t(`failure.${cause}.body`)}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}
