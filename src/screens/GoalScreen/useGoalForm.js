import { useState } from 'react';
import {
  createTimeFields,
  EMPTY_TIME_FIELDS,
  findDistancePreset,
  parseDistanceKm,
  validateGoal,
} from '../../pacing/goal/index.js';

function getInitialDistance(savedGoal) {
  if (!savedGoal) return { presetKm: null, text: '' };
  return findDistancePreset(savedGoal.distanceKm)
    ? { presetKm: savedGoal.distanceKm, text: '' }
    : { presetKm: null, text: String(savedGoal.distanceKm) };
}

export function useGoalForm(savedGoal) {
  const [distance, setDistance] = useState(getInitialDistance(savedGoal));
  const [timeFields, setTimeFields] = useState(
    savedGoal ? createTimeFields(savedGoal.targetSeconds) : EMPTY_TIME_FIELDS,
  );
  const distanceKm = distance.presetKm ?? parseDistanceKm(distance.text);
  const validation = validateGoal({ distanceKm, timeFields });
  const hasChanges = savedGoal
    ? distanceKm !== savedGoal.distanceKm ||
      validation.goal?.targetSeconds !== savedGoal.targetSeconds
    : distance.text !== '' || timeFields.some(Boolean);
  return {
    ...validation,
    distance,
    setDistance,
    distanceKm,
    timeFields,
    setTimeFields,
    hasChanges,
  };
}
