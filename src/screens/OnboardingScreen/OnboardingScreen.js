import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppIntroSlider from 'react-native-app-intro-slider';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  HeroStatusBar,
  LOCATION_ICONS,
  Screen,
  ScreenFooter,
} from '../../components/index.js';
import {
  openSystemSettings,
  selectAnsweredLocationStatus,
  settingsChanged,
  setUpLocationAccess,
} from '../../redux/index.js';
import { PageDots } from './PageDots.js';
import { Slide } from './Slide.js';

const SLIDE_NAMES = ['pacing', 'headphones', 'location'];

// Once access has been requested, the last slide shows the answer.
function getTextKey(slideName, answer) {
  if (slideName !== 'location' || !answer) return `onboarding.${slideName}`;
  return answer === 'granted' ? 'onboarding.granted' : `locationAccess.${answer}`;
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sliderRef = useRef(null);
  const answeredStatus = useSelector(selectAnsweredLocationStatus);
  const [activeIndex, setActiveIndex] = useState(0);
  const [requestState, setRequestState] = useState('idle');
  const answer = requestState === 'done' ? answeredStatus : null;

  async function requestAccess() {
    setRequestState('pending');
    await dispatch(setUpLocationAccess());
    setRequestState('done');
  }

  function renderActions() {
    if (activeIndex < SLIDE_NAMES.length - 1) {
      const showNextSlide = () => sliderRef.current.goToSlide(activeIndex + 1, true);
      return <Button label={t('onboarding.next')} onPress={showNextSlide} />;
    }
    if (!answer) {
      return (
        <Button
          label={t('onboarding.requestLocation')}
          isBusy={requestState === 'pending'}
          onPress={requestAccess}
        />
      );
    }
    return (
      <>
        {answer !== 'granted' && (
          <Button
            variant="tonal"
            label={t('common.openSettings')}
            onPress={() => dispatch(openSystemSettings())}
          />
        )}
        <Button
          label={t('onboarding.continue')}
          onPress={() => dispatch(settingsChanged({ onboarded: true }))}
        />
      </>
    );
  }

  const renderSlide = ({ item: slideName, index, dimensions }) => (
    <Slide
      slideName={slideName}
      title={t(`${getTextKey(slideName, answer)}.title`)}
      body={t(`${getTextKey(slideName, answer)}.body`)}
      locationIcon={LOCATION_ICONS[answer ?? 'undetermined']}
      isActive={index === activeIndex}
      width={dimensions.width}
    />
  );

  return (
    <Screen isFullBleed>
      <HeroStatusBar />
      <AppIntroSlider
        ref={sliderRef}
        data={SLIDE_NAMES}
        extraData={`${activeIndex} ${answer}`}
        keyExtractor={(slideName) => slideName}
        renderItem={renderSlide}
        renderPagination={() => null}
        onSlideChange={setActiveIndex}
      />
      <ScreenFooter>
        <PageDots count={SLIDE_NAMES.length} activeIndex={activeIndex} />
        {renderActions()}
      </ScreenFooter>
    </Screen>
  );
}
