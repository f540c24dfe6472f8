import type {ServerResponse} from 'node:http';
import {DomainError} from '@tramo/domain';

/** Returns a signal that aborts when the connection closes before `response` is sent. */
export function createDisconnectSignal(response: ServerResponse): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      controller.abort(
        new DomainError(
          'service_unavailable',
          'The client closed the connection',
        ),
      );
    }
  });
  return controller.signal;
}
