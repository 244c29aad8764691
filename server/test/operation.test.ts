import { RECEIPT } from './support/documents';
import { drawPhoto } from './support/drawPhoto';
import { startServer } from './support/startServer';

let server;

afterEach(() => server.stopServer());

async function startSmallServer(environment) {
  server = await startServer({ RECOGNITION_THREADS: '1', ...environment });
}

/** Posts a body that is not a JPEG for each header, so an admitted request gets a quick 415. */
async function listStatuses(forwardedForHeaders) {
  const statuses = [];
  for (const header of forwardedForHeaders) {
    const response = await server.postPhoto(Buffer.from('text'), { 'X-Forwarded-For': header });
    statuses.push(response.status);
  }
  return statuses;
}

/** Posts two photos to a queue with room for one, and returns once one has been refused. */
async function overfillQueue() {
  await startSmallServer({ QUEUE_CAPACITY: '1' });
  const jpeg = await drawPhoto(RECEIPT);
  const responses = [server.postPhoto(jpeg), server.postPhoto(jpeg)];
  const refusal = await Promise.race(responses);
  const admitted = Promise.all(responses).then(all => all.find(response => response !== refusal));
  return { refusal, admitted };
}

describe('rate limit', () => {
  it('admits 20 requests a minute by default, whatever X-Forwarded-For claims', async () => {
    await startSmallServer({ RATE_LIMIT_PER_MINUTE: '' });
    const addresses = Array.from({ length: 21 }, (_, index) => `192.0.2.${index}`);

    expect(await listStatuses(addresses)).toEqual([...Array(20).fill(415), 429]);
  });

  it.each(['1', 'loopback'])('counts by the address that TRUST_PROXY=%s reports', async proxy => {
    await startSmallServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: proxy });

    const statuses = await listStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']);

    expect(statuses).toEqual([415, 415, 429]);
  });

  it('exempts the health route', async () => {
    await startSmallServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await fetch(`${server.url}/health`);

    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

it('refuses a photo at once while another fills the queue', async () => {
  const { refusal, admitted } = await overfillQueue();

  expect(refusal.status).toBe(503);
  expect((await admitted).status).toBe(200);
});

it('finishes the photo in progress before it exits on SIGTERM', async () => {
  const { admitted } = await overfillQueue();

  await server.stopServer();

  expect((await admitted).status).toBe(200);
});
