import type {RequestHandler} from 'express';
import {Histogram} from 'prom-client';

export function createRequestHistogram(): Histogram {
  return new Histogram({
    name: 'tramo_http_request_duration_seconds',
    help: 'The time from the headers of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    registers: [],
  });
}

/** Labels a request with its path pattern, because each label value is a time series. */
export function measureRequests(histogram: Histogram): RequestHandler {
  return (request, response, next) => {
    const stopTimer = histogram.startTimer();
    response.once('close', () => {
      const route = request.route as {path: string} | undefined;
      stopTimer({
        method: request.method,
        route: route ? request.baseUrl + route.path : 'unmatched',
        status: response.writableEnded ? response.statusCode : 'aborted',
      });
    });
    next();
  };
}
