import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  Card,
  DistanceFigure,
  Icon,
  SplitSparkline,
  Text,
  TimeAndPace,
  Touchable,
} from '../../components/index.js';
import { describeRunTotals, formatDate } from '../../format/index.js';
import { CARD_GAP, CARD_RADIUS, createThemedStyles } from '../../theme/index.js';

export const RunRow = memo(function RunRow({ run, onOpen, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const isSwipedRef = useRef(false);

  // The list recycles this row for other runs.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [run.id]);

  function setSwiped(isSwiped) {
    isSwipedRef.current = isSwiped;
  }

  // The touch that swipes the row open, or closes it, is not a tap on the run.
  function openRun() {
    if (!isSwipedRef.current) onOpen(run);
  }

  function requestDelete() {
    swipeableRef.current?.close();
    onDelete(run);
  }

  // Hidden from screen readers, which get the row's own Delete action.
  const renderDeleteAction = () => (
    <Touchable aria-hidden tabIndex={-1} onPress={requestDelete} style={styles.deleteAction}>
      <Icon name="trash-can-outline" color="onError" />
      <Text variant="detailStrong" color="onError">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={renderDeleteAction}
      containerStyle={styles.container}
      childrenContainerStyle={styles.backing}
    >
      <Card
        label={`${formatDate(run.startedAt, 'full')}, ${describeRunTotals(run)}`}
        onPress={openRun}
        onLongPress={requestDelete}
        accessibilityActions={[{ name: 'delete', label: t('summary.deleteRun') }]}
        onAccessibilityAction={requestDelete}
        style={styles.card}
      >
        <View style={styles.text}>
          <Text variant="detail" size={14} color="onSurfaceVariant">
            {formatDate(run.startedAt, 'day')}
          </Text>
          <View style={styles.totals}>
            <DistanceFigure
              accessible={false}
              distanceM={run.distanceM}
              size={34}
              style={styles.distance}
            />
            <View style={styles.timeAndPace}>
              <TimeAndPace run={run} />
            </View>
          </View>
        </View>
        <SplitSparkline run={run} />
      </Card>
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: CARD_GAP - 2, borderRadius: CARD_RADIUS },
  // Opaque, so that the pressed card does not show the action through it.
  backing: { backgroundColor: colors.background },
  card: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 12 },
  text: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 10 },
  distance: { minWidth: 96 },
  timeAndPace: { paddingBottom: 3 },
  deleteAction: {
    width: 92,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.error,
  },
}));
