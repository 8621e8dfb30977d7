import { z } from 'zod';

const MAX_OUTPUT_TOKENS = 400;
const TEMPERATURE = 0.3;

const completionSchema = z.object({
  choices: z.tuple(
    [z.object({ finish_reason: z.string(), message: z.object({ content: z.string().nullish() }) })],
    z.unknown(),
  ),
});

/** The message is safe to log and to return: it never quotes the model server or the request. */
export class ModelError extends Error {
  name = 'ModelError';
}

export class ModelTimeoutError extends ModelError {
  name = 'ModelTimeoutError';
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function postCompletionRequest({ baseUrl, apiKey, timeoutMs }, body) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(body),
      signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    if (signal.aborted) throw new ModelTimeoutError(`The model did not reply in ${timeoutMs} ms`);
    throw new ModelError(`The model request failed (${error.cause?.code ?? error.name})`);
  }
}

/**
 * Asks an OpenAI-compatible server for one JSON object, and resolves to it or to null. The caller
 * validates the result, because not every server enforces `jsonSchema`.
 */
export async function requestJsonCompletion(modelSettings, { messages, jsonSchema }) {
  const { status, text } = await postCompletionRequest(modelSettings, {
    model: modelSettings.name,
    messages,
    max_tokens: MAX_OUTPUT_TOKENS,
    temperature: TEMPERATURE,
    reasoning_effort: modelSettings.reasoningEffort,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', strict: true, schema: jsonSchema },
    },
  });
  if (status !== 200) throw new ModelError(`The model server returned status ${status}`);

  const completion = completionSchema.safeParse(parseJsonOrNull(text));
  if (!completion.success) throw new ModelError('The model server returned no chat completion');

  const [choice] = completion.data.choices;
  if (choice.finish_reason !== 'stop') {
    throw new ModelError('The model reply is incomplete: finish_reason is not "stop"');
  }

  // A model that is not held to the schema tends to wrap its JSON in a Markdown code fence.
  const content = choice.message.content ?? '';
  return parseJsonOrNull(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1));
}
