import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { addSamples } from './addSamples';
import { planResponse, type ResponsePlan } from './planResponse';
import { createResourceRegistry } from './resourceRegistry';
import type {
  Fault,
  NetworkConditions,
  RequestRecord,
  SampleServer,
} from './serverTypes';
import {
  createSimulatedNetwork,
  type SimulatedNetwork,
} from './simulatedNetwork';

interface Exchange {
  response: ServerResponse;
  record: RequestRecord;
  plan: ResponsePlan;
  fault: Fault;
}

async function sendResponse(
  { response, record, plan, fault }: Exchange,
  network: SimulatedNetwork,
): Promise<void> {
  const { socket, method } = response.req;
  await network.waitForRoundTrips(record.isNewConnection);
  const bodyLength = plan.end - plan.start;
  record.status = plan.status;
  record.respondedAtMs = Date.now();
  response.useChunkedEncodingByDefault = !fault.omitsChunking;
  response.writeHead(plan.status, {
    ...plan.headers,
    ...(fault.omitsContentLength ? {} : { 'content-length': bodyLength }),
  });
  if (method === 'HEAD') {
    response.end();
    return;
  }
  response.flushHeaders();

  const faultOffset = fault.closeAfterBytes ?? fault.stallAfterBytes;
  const byteLimit = Math.min(bodyLength, faultOffset ?? Infinity);
  while (record.bytesSent < byteLimit) {
    const chunk = plan.content.readChunk(
      plan.start + record.bytesSent,
      Math.min(network.getChunkLength(), byteLimit - record.bytesSent),
    );
    await network.waitForBandwidth(socket, chunk.length);
    if (socket.destroyed) {
      return;
    }
    record.bytesSent += chunk.length;
    await new Promise(resolve => response.write(chunk, resolve));
  }

  if (byteLimit === bodyLength) {
    response.end();
  } else if (fault.closeAfterBytes !== undefined) {
    socket.destroySoon();
  }
}

/** Starts a server on a free loopback port, with the samples and the host flag file. */
export async function startSampleServer(
  conditions: Partial<NetworkConditions> = {},
): Promise<SampleServer> {
  const registry = createResourceRegistry();
  const network = createSimulatedNetwork();
  const requests: RequestRecord[] = [];
  const openRequests = new Set<RequestRecord>();
  const usedSockets = new WeakSet<Socket>();

  function recordRequest(
    { headers, socket, url }: IncomingMessage,
    response: ServerResponse,
  ): RequestRecord {
    const hostRequests = [...openRequests].filter(
      request => request.headers.host === headers.host,
    );
    const record: RequestRecord = {
      url: `https://${headers.host}${url}`,
      headers,
      concurrentCount: hostRequests.length + 1,
      isNewConnection: !usedSockets.has(socket),
      status: null,
      bytesSent: 0,
      receivedAtMs: Date.now(),
      respondedAtMs: null,
      closedAtMs: null,
    };
    usedSockets.add(socket);
    requests.push(record);
    openRequests.add(record);
    response.once('close', () => {
      record.closedAtMs = Date.now();
      openRequests.delete(record);
    });
    return record;
  }

  // Without a keep-alive timeout, a client cannot reuse a connection just as it closes.
  const httpServer = createServer(
    { keepAliveTimeout: 0 },
    async (request, response) => {
      const record = recordRequest(request, response);
      if (!URL.canParse(record.url)) {
        response.writeHead(400).end();
        return;
      }
      const fault = registry.selectFault(record);
      const resource = registry.findResource(record.url);
      const plan = planResponse(request.headers, resource, fault);
      await sendResponse({ response, record, plan, fault }, network);
    },
  );

  network.setConditions(conditions);
  addSamples(registry);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    originUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requests,
    addResource: registry.addResource,
    setFault: registry.setFault,
    setNetwork: network.setConditions,
    close: () =>
      new Promise(resolve => {
        httpServer.close(() => resolve());
        httpServer.closeAllConnections();
      }),
  };
}
