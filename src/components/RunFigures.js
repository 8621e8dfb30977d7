// Figures for the three quantities of a run, each with its format, unit and screen-reader text.
import { useTranslation } from 'react-i18next';
import {
  describeDistance,
  describeDuration,
  describePace,
  formatDuration,
  formatPace,
  formatRunDistance,
} from '../format/index.js';
import { Figure } from './Figure.js';

export function DistanceFigure({ distanceM, ...props }) {
  const { t } = useTranslation();
  return (
    <Figure
      value={formatRunDistance(distanceM)}
      unit={t('units.km')}
      description={describeDistance(distanceM)}
      {...props}
    />
  );
}

export function DurationFigure({ seconds, ...props }) {
  return (
    <Figure value={formatDuration(seconds)} description={describeDuration(seconds)} {...props} />
  );
}

export function PaceFigure({ paceSecPerKm, ...props }) {
  const { t } = useTranslation();
  return (
    <Figure
      value={formatPace(paceSecPerKm)}
      unit={t('units.perKm')}
      description={describePace(paceSecPerKm)}
      {...props}
    />
  );
}
