import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  DeleteRunDialog,
  EmptyState,
  Header,
  InfoCard,
  Screen,
  Text,
  useBottomPadding,
} from '../../components/index.js';
import { formatDate } from '../../format/index.js';
import {
  deleteRun,
  loadNextPage,
  selectLockedRunCount,
  selectVisibleRuns,
} from '../../redux/index.js';
import { SCREEN_MARGIN } from '../../theme/index.js';
import { RunRow } from './RunRow.js';

function insertMonthHeadings(runs) {
  const months = runs.map((run) => formatDate(run.startedAt, 'month'));
  return runs.flatMap((run, index) => {
    const runItem = { type: 'run', key: run.id, run };
    if (months[index] === months[index - 1]) return [runItem];
    return [{ type: 'month', key: `month-${run.id}`, month: months[index] }, runItem];
  });
}

function LockedRow({ count, onPress }) {
  const { t } = useTranslation();
  const title = t('history.locked', { count });
  return (
    <InfoCard
      isTonal
      icon="lock-outline"
      title={title}
      body={t('history.lockedDetail', { count })}
      label={title}
      onPress={onPress}
    />
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomPadding();
  const runs = useSelector(selectVisibleRuns);
  const lockedRunCount = useSelector(selectLockedRunCount);
  const [runToDelete, setRunToDelete] = useState(null);
  const items = useMemo(() => insertMonthHeadings(runs), [runs]);
  const openRun = useCallback(
    (run) => navigation.navigate('Summary', { runId: run.id }),
    [navigation],
  );

  const renderItem = ({ item }) =>
    item.type === 'run' ? (
      <RunRow run={item.run} onOpen={openRun} onDelete={setRunToDelete} />
    ) : (
      <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.month}>
        {item.month}
      </Text>
    );

  return (
    <Screen>
      <Header title={t('history.title')} />
      {runs.length === 0 ? (
        <EmptyState
          icon="run"
          title={t('history.emptyTitle')}
          body={t('history.emptyBody')}
          actionLabel={t('history.emptyAction')}
          onAction={() => navigation.goBack()}
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          onEndReached={lockedRunCount > 0 ? undefined : () => dispatch(loadNextPage())}
          onEndReachedThreshold={1}
          ListFooterComponent={
            lockedRunCount > 0 ? (
              <LockedRow count={lockedRunCount} onPress={() => navigation.navigate('Paywall')} />
            ) : null
          }
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        />
      )}
      {runToDelete && (
        <DeleteRunDialog
          run={runToDelete}
          onConfirm={() => dispatch(deleteRun(runToDelete.id))}
          onDismiss={() => setRunToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 6, paddingBottom: 8 } });
