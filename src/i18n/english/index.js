import speech from './speech.js';

export default { speech };
