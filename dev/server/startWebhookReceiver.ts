import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {startListening} from '@tramo/server/platform/http/startListening.ts';

export const RECEIVER_HOST = '127.0.0.1';

export interface ReceivedRequest {
  path: string;
  headers: Record<string, string>;
  body: string;
}

interface WebhookReceiver {
  url: string;
  httpServer: http.Server;
  requests: ReceivedRequest[];
  stopReceiver: () => void;
}

/** Stands in for a client's system, on loopback. By default it answers every request with 200. */
export async function startWebhookReceiver(
  sendResponse: (
    response: http.ServerResponse,
    request: ReceivedRequest,
  ) => unknown = response => response.end(),
): Promise<WebhookReceiver> {
  const requests: ReceivedRequest[] = [];
  const httpServer = http.createServer((message, response) => {
    readText(message).then(
      body => {
        const headers = message.headers as Record<string, string>;
        const request = {path: String(message.url), headers, body};
        requests.push(request);
        sendResponse(response, request);
      },
      () => response.destroy(),
    );
  });
  const port = await startListening(httpServer, RECEIVER_HOST, 0);

  return {
    url: `http://${RECEIVER_HOST}:${port}`,
    httpServer,
    requests,
    stopReceiver() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
