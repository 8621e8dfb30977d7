import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Header,
  IconButton,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/index.js';
import {
  selectGoal,
  selectInterruptedRun,
  selectLastRun,
  selectLocationStatus,
} from '../../redux/index.js';
import { GoalCard, NoGoalCard } from './GoalCard.js';
import { HomeActions } from './HomeActions.js';
import { HowItWorksCard } from './HowItWorksCard.js';
import { LastRunCard } from './LastRunCard.js';
import { LocationCard } from './LocationNotices.js';
import { UnfinishedRunCard } from './UnfinishedRunCard.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const goal = useSelector(selectGoal);
  const lastRun = useSelector(selectLastRun);
  const interruptedRun = useSelector(selectInterruptedRun);
  const locationStatus = useSelector(selectLocationStatus);
  const openGoal = () => navigation.navigate('Goal');

  function renderMainCard() {
    if (interruptedRun) return <UnfinishedRunCard run={interruptedRun} />;
    return goal ? <GoalCard goal={goal} onEdit={openGoal} /> : <NoGoalCard />;
  }

  return (
    <Screen>
      <Header isRoot title={t('common.appName')}>
        <IconButton
          icon="history"
          label={t('home.history')}
          onPress={() => navigation.navigate('History')}
        />
        <IconButton
          icon="cog-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <ScreenBody hasFooter>
        <LocationCard status={locationStatus} />
        {renderMainCard()}
        {lastRun && (
          <LastRunCard
            run={lastRun}
            onPress={() => navigation.navigate('Summary', { runId: lastRun.id })}
          />
        )}
        {!lastRun && !interruptedRun && <HowItWorksCard />}
      </ScreenBody>
      <ScreenFooter>
        {goal || interruptedRun ? (
          <HomeActions interruptedRun={interruptedRun} />
        ) : (
          <Button size="large" icon="flag-checkered" label={t('home.setGoal')} onPress={openGoal} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
