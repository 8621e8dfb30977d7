export default {
  fast: 'Too fast',
  slow: 'Too slow',
  on_target: 'Back on target',
};
