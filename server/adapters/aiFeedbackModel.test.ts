import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { sampleFeedbackModel } from '../../dev/standIns/sampleFeedbackModel';
import { createAiFeedbackModel } from './aiFeedbackModel';

const DRAFT_JSON = JSON.stringify({ feedback: 'Check Q2.', marks: 14 });
const feedbackRequest = {
  task: {
    title: 'Quadratics',
    html: '<p>Factorise.</p>',
    maxMarks: 20,
    files: [{ mime: 'application/pdf', bytes: Buffer.from('%PDF-task') }],
  },
  work: { text: 'x = 2', files: [{ mime: 'image/jpeg', bytes: Buffer.from('notebook page') }] },
};

const PROVIDERS = [
  {
    provider: 'anthropic',
    model: 'claude-sonnet-4-5',
    stopReasons: { complete: 'end_turn', refusal: 'refusal', cutOff: 'max_tokens' },
    buildResponse: (text, stopReason) => ({
      type: 'message',
      content: text ? [{ type: 'text', text }] : [],
      stop_reason: stopReason,
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  {
    provider: 'openai',
    model: 'gpt-4o',
    stopReasons: { complete: 'stop', refusal: 'content_filter', cutOff: 'length' },
    buildResponse: (text, stopReason) => ({
      choices: [{ index: 0, message: { role: 'assistant', content: text }, finish_reason: stopReason }],
    }),
  },
];

/** With `reply` null, the fake never answers. */
const fake = { reply: null, requests: [] };
const fakeServer = createServer(async (request, response) => {
  fake.requests.push({ headers: request.headers, body: await readText(request).catch(() => '') });
  if (fake.reply)
    response
      .writeHead(fake.reply.status, { 'content-type': 'application/json' })
      .end(JSON.stringify(fake.reply.body));
});
await once(fakeServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => {
  fakeServer.close();
  fakeServer.closeAllConnections();
});

function createFakedModel({ provider, model }, reply, settings = {}) {
  Object.assign(fake, { reply, requests: [] });
  return createAiFeedbackModel({
    AI_PROVIDER: provider,
    AI_MODEL: model,
    AI_API_KEY: 'test-key',
    AI_BASE_URL: `http://127.0.0.1:${fakeServer.address().port}/v1`,
    ...settings,
  });
}

function createAnsweringModel(provider, text = DRAFT_JSON, ending = 'complete') {
  return createFakedModel(provider, {
    status: 200,
    body: provider.buildResponse(text, provider.stopReasons[ending]),
  });
}

test.each([
  ['the sample stand-in', () => sampleFeedbackModel],
  ...PROVIDERS.map((provider) => [provider.provider, () => createAnsweringModel(provider)]),
])('%s answers with marks and feedback', async (_name, createModel) => {
  expect(await createModel().draftFeedback(feedbackRequest)).toEqual({
    marks: expect.any(Number),
    feedback: expect.stringMatching(/\w/),
  });
});

test('without a provider the service is off', () => {
  expect(createAiFeedbackModel({})).toBeUndefined();
});

test('a provider without a key is a setup error', () => {
  expect(() => createAiFeedbackModel({ AI_PROVIDER: 'anthropic', AI_MODEL: 'any' })).toThrow('AI_API_KEY');
});

describe.each(PROVIDERS)('$provider', (provider) => {
  const errorBody = { type: 'error', error: { type: 'api_error', message: 'Failed' } };

  test('the request carries the key, the task and every file', async () => {
    await createAnsweringModel(provider).draftFeedback(feedbackRequest);
    const [{ headers, body }] = fake.requests;
    expect(headers['x-api-key'] ?? headers.authorization).toContain('test-key');
    const encodedFiles = [...feedbackRequest.task.files, ...feedbackRequest.work.files].map(({ bytes }) =>
      bytes.toString('base64'),
    );
    for (const part of [provider.model, 'Factorise.', 'x = 2', ...encodedFiles]) expect(body).toContain(part);
  });

  test.each([
    { text: '', ending: 'refusal', reason: 'refused' },
    { text: 'I cannot help with that.', ending: 'refusal', reason: 'refused' },
    { text: '{"feedback":"Che', ending: 'cutOff', reason: 'unavailable' },
    { text: 'Not JSON', ending: 'complete', reason: 'unavailable' },
  ])('the answer $text that ends as $ending fails as $reason', async ({ text, ending, reason }) => {
    await expect(
      createAnsweringModel(provider, text, ending).draftFeedback(feedbackRequest),
    ).rejects.toMatchObject({ reason });
  });

  test.each([
    [413, 'tooLarge'],
    [529, 'unavailable'],
  ])('status %s fails as %s, without a retry', async (status, reason) => {
    await expect(
      createFakedModel(provider, { status, body: errorBody }).draftFeedback(feedbackRequest),
    ).rejects.toMatchObject({ reason });
    expect(fake.requests).toHaveLength(1);
  });
});

test.each(PROVIDERS)('$provider times out when it never answers', async (provider) => {
  const model = createFakedModel(provider, null, { AI_TIMEOUT_MS: '100' });
  await expect(model.draftFeedback(feedbackRequest)).rejects.toMatchObject({ reason: 'timeout' });
});
