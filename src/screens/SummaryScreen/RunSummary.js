import { useNavigation } from '@react-navigation/native';
import { useCalendars } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  DeleteRunDialog,
  Header,
  IconButton,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/index.js';
import { formatDate } from '../../format/index.js';
import {
  deleteRun,
  getShareCardSize,
  loadRecap,
  MIN_RUN_DISTANCE_M,
  selectRecapEntry,
  shareRun,
} from '../../redux/index.js';
import { RecapCard } from './RecapCard.js';
import { RecapPrompt } from './RecapPrompt.js';
import { ShareCard } from './ShareCard/ShareCard.js';
import { SplitTable } from './SplitTable.js';
import { TotalsCard } from './TotalsCard.js';

// Below a longer table the recap would be out of sight, so it goes above.
const MAX_SPLITS_ABOVE_RECAP = 6;

export function RunSummary({ run }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [{ uses24hourClock }] = useCalendars();
  const recapEntry = useSelector((state) => selectRecapEntry(state, run.id));
  const cardRef = useRef(null);
  const [cardSize] = useState(() => dispatch(getShareCardSize()));
  const [isSharing, setIsSharing] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  useEffect(() => {
    dispatch(loadRecap(run.id));
  }, [dispatch, run.id]);

  async function shareCard() {
    setIsSharing(true);
    const fileName = `hushpace-${formatDate(run.startedAt, 'fileName')}.png`;
    await dispatch(
      shareRun({ runId: run.id, cardRef, fileName, dialogTitle: t('summary.shareTitle') }),
    );
    setIsSharing(false);
  }

  function confirmDelete() {
    navigation.goBack();
    dispatch(deleteRun(run.id));
  }

  function renderRecap() {
    if (!recapEntry || run.distanceM < MIN_RUN_DISTANCE_M) return null;
    return recapEntry.recap ? (
      <RecapCard recap={recapEntry.recap} />
    ) : (
      <RecapPrompt runId={run.id} status={recapEntry.status} />
    );
  }

  const isRecapFirst = run.splits.length > MAX_SPLITS_ABOVE_RECAP;
  return (
    <Screen>
      <ShareCard ref={cardRef} run={run} size={cardSize} />
      <Header
        title={formatDate(run.startedAt, uses24hourClock ? 'dayWithTime24' : 'dayWithTime12')}
      >
        <IconButton
          icon="trash-can-outline"
          label={t('summary.deleteRun')}
          onPress={() => setIsDeleteVisible(true)}
        />
      </Header>
      <ScreenBody hasFooter>
        <TotalsCard run={run} />
        {isRecapFirst && renderRecap()}
        <SplitTable run={run} decisiveKm={recapEntry?.recap?.decisiveKm} />
        {!isRecapFirst && renderRecap()}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="share-variant-outline"
          label={t('summary.share')}
          isBusy={isSharing}
          onPress={shareCard}
        />
      </ScreenFooter>
      {isDeleteVisible && (
        <DeleteRunDialog
          run={run}
          onConfirm={confirmDelete}
          onDismiss={() => setIsDeleteVisible(false)}
        />
      )}
    </Screen>
  );
}
