import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { buildCatalogue } from '@/services/catalogue/build';
import { planSession } from '@/services/programme/planner';

import { completion, listen, post, rankRequest, signIn, startLocal } from './support';

const request = rankRequest();
const [first, second, third] = request.exerciseIds;

async function start(settings = {}) {
  const url = await startLocal(settings);
  const credentials = await signIn(url);
  const rank = (body = request, token = credentials.token) =>
    post(`${url}/programme/rank`, body, token);
  return { url, credentials, rank };
}

const startWithModel = async (answer, model = {}) =>
  start({ model: { url: `${await listen(answer)}/v1`, ...model } });

describe('with no model', () => {
  test('the planner picks the session', async () => {
    const { body } = await (await start()).rank();
    expect(body.exerciseIds).toHaveLength(8);
    expect(body).toEqual({
      exerciseIds: planSession(request, buildCatalogue()),
      source: 'planner',
    });
  });

  test.each([
    ['a name', { name: 'Ada' }, 400],
    ['no pain', { pains: [] }, 400],
    ['61 ids', { exerciseIds: Array.from({ length: 61 }, (_, index) => index + 1) }, 400],
    ['only unknown ids', { exerciseIds: [999_999] }, 422],
  ])('a request with %s is refused', async (_name, change, status) => {
    const { rank } = await start();
    expect((await rank({ ...request, ...change })).status).toBe(status);
  });

  test('a token from another server is refused', async () => {
    const { rank } = await start();
    expect((await rank(request, (await start()).credentials.token)).status).toBe(401);
  });

  test('one account’s limit does not hold up another', async () => {
    const { url, rank } = await start({ rateLimit: 2 });
    const statuses = [await rank(), await rank(), await rank()].map((it) => it.status);
    expect(statuses).toEqual([200, 200, 429]);
    expect((await rank(request, (await signIn(url, 'second')).token)).status).toBe(200);
  });
});

describe('with a model', () => {
  let log;
  beforeEach(() => {
    log = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => log.mockRestore());

  test('its order is kept, without unknown or repeated ids', async () => {
    const { rank } = await startWithModel((_request, response) =>
      response.end(completion({ exerciseIds: [third, 999_999, first, third, second] }))
    );
    expect((await rank()).body).toEqual({
      exerciseIds: [third, first, second],
      source: 'model',
    });
  });

  test('it is asked for ids of the shortlist, and is not told who asks', async () => {
    let seen;
    const { rank, credentials } = await startWithModel(
      async (asked, response) => {
        seen = { path: asked.url, ...asked.headers, body: JSON.parse(await text(asked)) };
        response.end(completion({ exerciseIds: [first] }));
      },
      { name: 'small', apiKey: 'model-key' }
    );
    await rank();
    expect(seen).toMatchObject({
      path: '/v1/chat/completions',
      authorization: 'Bearer model-key',
      body: { model: 'small' },
    });
    const { exerciseIds } = seen.body.response_format.json_schema.schema.properties;
    expect(exerciseIds.items.enum).toEqual(request.exerciseIds);
    expect(JSON.parse(seen.body.messages[1].content).pains).toEqual(request.pains);
    expect(JSON.stringify(seen)).not.toContain(credentials.token);
    expect(JSON.stringify(seen)).not.toContain(credentials.authSubject);
  });

  test.each([
    ['in a code fence', 'Here it is:\n```json\nANSWER\n```\nTake care.'],
    ['after its thinking', '<think>Perhaps {"exerciseIds": [1]}? No {</think>\nANSWER'],
  ])('an answer %s is used', async (_name, words) => {
    const exerciseIds = [second, first];
    const content = words.replace('ANSWER', JSON.stringify({ exerciseIds }, null, 2));
    const { rank } = await startWithModel((_request, response) =>
      response.end(JSON.stringify({ choices: [{ message: { content } }] }))
    );
    expect((await rank()).body).toEqual({ exerciseIds, source: 'model' });
  });

  test('one that refuses a temperature is used', async () => {
    const { rank } = await startWithModel(async (asked, response) => {
      response.statusCode = 'temperature' in JSON.parse(await text(asked)) ? 400 : 200;
      response.end(completion({ exerciseIds: [first] }));
    });
    expect((await rank()).body.source).toBe('model');
  });

  test.each([
    ['a web page', 200, '<html></html>'],
    ['prose', 200, '{"choices":[{"message":{"content":"Try yoga."}}]}'],
    ['a refusal', 200, '{"choices":[{"message":{"content":null,"refusal":"No."}}]}'],
    ['only unknown ids', 200, completion({ exerciseIds: [999_999] })],
    ['far too much', 200, completion({ exerciseIds: Array(200_000).fill(first) })],
    ['its own 401', 401, '{}'],
  ])(
    'when it answers with %s, the app is told to fall back',
    async (_name, code, body) => {
      const { rank } = await startWithModel((_request, response) =>
        response.writeHead(code).end(body)
      );
      expect((await rank()).status).toBe(502);
      expect(JSON.stringify(log.mock.calls)).toMatch(
        /^\[\["The model failed: [\w ]+"]]$/
      );
    }
  );

  test('when it starts to answer but is late, the wait ends', async () => {
    const { rank } = await startWithModel((_request, response) => response.write('{'), {
      timeoutMs: 100,
    });
    expect((await rank()).status).toBe(504);
  });

  test('when the person leaves, the model is let go', async () => {
    const person = new AbortController();
    let letGo;
    const { url, credentials } = await startWithModel(
      (_request, response) => {
        letGo = once(response, 'close');
        person.abort();
      },
      { timeoutMs: 600_000 }
    );
    await expect(
      post(`${url}/programme/rank`, request, credentials.token, person.signal)
    ).rejects.toMatchObject({ name: 'AbortError' });
    await letGo;
  });
});
