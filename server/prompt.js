import { formatDuration, formatRunDistance } from '../src/format/figures.js';

const INSTRUCTIONS = `You are a running coach. Write a short recap of one run for the runner.
Use only the facts you are given. Every figure is already calculated: quote it and do no arithmetic.
Do not guess at hills, weather or health. Address the runner as "you", in plain British English, without Markdown or emoji.
Reply with one JSON object that has two string fields:
"comparison": at most 3 sentences and 300 characters. Explain why the decisive kilometre decided the run. If the facts include recent runs, then say how this run compares with them; otherwise do not mention other runs.
"advice": one sentence of at most 150 characters, with one specific thing to change next time.`;

const formatPace = (paceSecPerKm) => `${formatDuration(paceSecPerKm)} /km`;
const formatDistance = (distanceM) => `${formatRunDistance(distanceM)} km`;

/** States the direction in words, because a model easily reads a larger pace as a faster one. */
function describePace(paceSecPerKm, referencePaceSecPerKm, referenceName) {
  if (paceSecPerKm === null) return 'too short to measure a pace';

  const difference = paceSecPerKm - referencePaceSecPerKm;
  const direction = difference < 0 ? 'faster' : 'slower';
  const relation =
    difference === 0 ? 'the same as' : `${Math.abs(difference)} s/km ${direction} than`;
  return `${formatPace(paceSecPerKm)}, ${relation} ${referenceName}`;
}

function describeKilometre(label, { index, paceSecPerKm }, goalPaceSecPerKm) {
  const pace = describePace(paceSecPerKm, goalPaceSecPerKm, 'goal pace');
  return `${label}: kilometre ${index}, ${pace}`;
}

function listRunFacts({ distanceM, goalPaceSecPerKm, paceSecPerKm, decisive }) {
  return [
    `Distance: ${formatDistance(distanceM)}`,
    `Goal pace: ${formatPace(goalPaceSecPerKm)}`,
    `Average pace: ${describePace(paceSecPerKm, goalPaceSecPerKm, 'goal pace')}`,
    describeKilometre('Decisive (furthest from goal pace)', decisive, goalPaceSecPerKm),
  ];
}

function listKilometreFacts({ kilometres, goalPaceSecPerKm }) {
  if (!kilometres) return [];
  return [
    describeKilometre('Start', kilometres.first, goalPaceSecPerKm),
    describeKilometre('Fastest', kilometres.fastest, goalPaceSecPerKm),
    describeKilometre('Slowest', kilometres.slowest, goalPaceSecPerKm),
  ];
}

function listHalfFacts({ halves, goalPaceSecPerKm }) {
  if (!halves) return [];
  const { firstPaceSecPerKm, secondPaceSecPerKm } = halves;
  return [
    `First half: ${describePace(firstPaceSecPerKm, goalPaceSecPerKm, 'goal pace')}`,
    `Second half: ${describePace(secondPaceSecPerKm, firstPaceSecPerKm, 'the first half')}`,
  ];
}

function listRecentRunFacts({ recentRuns, paceSecPerKm }) {
  if (!recentRuns) return [];
  const { runCount, meanDistanceM, paceSecPerKm: recentPace, goalPaceSecPerKm } = recentRuns;
  return [
    `Recent runs: ${runCount}, averaging ${formatDistance(meanDistanceM)}`,
    `Pace of recent runs: ${describePace(recentPace, goalPaceSecPerKm, 'their own goal pace')}`,
    `This run against recent runs: ${describePace(paceSecPerKm, recentPace, 'recent runs')}`,
  ];
}

/** `analysis` holds only numbers, so no text from a client can reach the model. */
export function buildMessages(analysis) {
  const facts = [
    ...listRunFacts(analysis),
    ...listKilometreFacts(analysis),
    ...listHalfFacts(analysis),
    ...listRecentRunFacts(analysis),
  ];
  return [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: facts.join('\n') },
  ];
}
