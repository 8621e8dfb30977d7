import { recapTextSchema } from '../src/recap/index.js';
import { analyzeRun } from './analysis.js';
import { ModelError, requestJsonCompletion } from './model.js';
import { buildMessages } from './prompt.js';

// Added by the server, because a model may ignore an instruction to say it.
const NO_COMPARISON_SENTENCE = 'There is no earlier run to compare this one with yet.';

// No maxLength: a server that enforces it would end the text in the middle of a sentence.
const REPLY_JSON_SCHEMA = {
  type: 'object',
  properties: { comparison: { type: 'string' }, advice: { type: 'string' } },
  required: ['comparison', 'advice'],
  additionalProperties: false,
};

function validateText(text) {
  const { data, error } = recapTextSchema.safeParse(text);
  if (error) {
    const [{ path, code }] = error.issues;
    throw new ModelError(`The model reply is invalid: ${path[0] ?? 'content'} (${code})`);
  }
  return data;
}

/** Resolves to the response for a valid request, or rejects with a ModelError. */
export async function generateRecap(request, modelSettings) {
  const analysis = analyzeRun(request);
  const reply = await requestJsonCompletion(modelSettings, {
    messages: buildMessages(analysis),
    jsonSchema: REPLY_JSON_SCHEMA,
  });

  const modelText = validateText(reply);
  const text = analysis.recentRuns
    ? modelText
    : validateText({
        ...modelText,
        comparison: `${modelText.comparison} ${NO_COMPARISON_SENTENCE}`,
      });
  return { decisiveKm: request.decisiveKm, ...text, model: modelSettings.name };
}
