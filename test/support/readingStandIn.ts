import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { ReadingValues } from '../../src/domain/applyReading';
import { buildReadingFields, LABEL_VALUES } from './sampleReadings';
import { createTestDevice } from './testDevice';

interface ReceivedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
  /** True once the client has closed the connection without a response. */
  isAborted: boolean;
}

/** Starts a stand-in for the reading server on 127.0.0.1. By default it answers with a label. */
export async function startReadingStandIn() {
  const requests: ReceivedRequest[] = [];
  const events = new EventEmitter();
  let nextResponse: { status: number; body: string } | null = null;

  function setResponse(status: number, body: string) {
    nextResponse = { status, body };
  }
  function setValues(values: ReadingValues) {
    setResponse(200, JSON.stringify({ fields: buildReadingFields(values) }));
  }
  setValues(LABEL_VALUES);

  const server = createServer(async (message, response) => {
    const { method, url, headers } = message;
    const request = { method, url, headers, body: await buffer(message), isAborted: false };
    response.on('close', () => (request.isAborted = !response.writableEnded));
    requests.push(request);
    events.emit('request');
    if (!nextResponse) return;
    response.writeHead(nextResponse.status, { 'Content-Type': 'application/json' });
    response.end(nextResponse.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setResponse,
    setValues,
    /** Leaves the following requests unanswered. */
    withholdResponses: () => void (nextResponse = null),
    async waitForFirstRequest() {
      if (requests.length === 0) await once(events, 'request');
    },
    closeConnections: () => server.closeAllConnections(),
    stopServer: () => server.close().closeAllConnections(),
  };
}

/** Returns a test device whose reading server is at `baseUrl`. */
export async function createReadingDevice(baseUrl: string) {
  const device = await createTestDevice();
  return { ...device, readingEndpoint: { ...device.readingEndpoint, baseUrl } };
}
