import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/index.js';
import { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from '../../pacing/goal/index.js';

export function GoalError({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <IconLabel accessible role="alert" aria-live="polite" icon="alert-circle-outline" color="error">
      {t(`goal.errors.${error}`, { minKm: MIN_DISTANCE_KM, maxKm: MAX_DISTANCE_KM })}
    </IconLabel>
  );
}
