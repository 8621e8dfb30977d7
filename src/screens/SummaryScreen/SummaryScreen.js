import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Header, Screen } from '../../components/index.js';
import { reloadHistory, selectIsRunLocked, selectVisibleRun } from '../../redux/index.js';
import { RunSummary } from './RunSummary.js';

export function SummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const run = useSelector((state) => selectVisibleRun(state, route.params.runId));
  const isLocked = useSelector((state) => selectIsRunLocked(state, route.params.runId));
  if (run) return <RunSummary run={run} />;
  // A deleted run's screen stays blank while it animates out.
  if (!isFocused && !isLocked) return <Screen />;

  const emptyState = isLocked
    ? { name: 'locked', icon: 'lock-outline', onAction: () => navigation.navigate('Paywall') }
    : { name: 'missing', icon: 'alert-circle-outline', onAction: () => dispatch(reloadHistory()) };
  return (
    <Screen>
      <Header title={t('summary.title')} />
      <EmptyState
        icon={emptyState.icon}
        title={t(`summary.${emptyState.name}.title`)}
        body={t(`summary.${emptyState.name}.body`)}
        actionLabel={t(`summary.${emptyState.name}.action`)}
        onAction={emptyState.onAction}
      />
    </Screen>
  );
}
