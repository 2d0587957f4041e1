import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';

type Fault =
  /** Closes the connection without forwarding the request. */
  | {type: 'dropRequest'}
  /** Closes the connection after the server has replied. */
  | {type: 'dropReply'}
  /** Holds the server's reply until `release` resolves. */
  | {type: 'delayReply'; release: () => Promise<unknown>}
  | {type: 'respond'; status: number; body: string};

/** A loopback proxy between one test device and the API that records requests and injects network faults. */
export class FaultProxy {
  /** "METHOD /path" of each request, without the query. */
  readonly requests: string[] = [];
  isServerReachable = true;
  private readonly faults = new Map<string, Fault>();
  private readonly server = http.createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(private readonly targetUrl: string) {}

  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close() {
    this.server.close().closeAllConnections();
  }

  /** Applies `fault` to the next request for `route`, such as "POST /analyze". */
  injectFault(route: string, fault: Fault) {
    this.faults.set(route, fault);
  }

  countRequests(route: string) {
    return this.requests.filter(request => request === route).length;
  }

  private handleRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const {method, url = '', headers} = request;
    const route = `${method} ${url.split('?')[0]}`;
    const fault = this.faults.get(route);
    this.faults.delete(route);
    this.requests.push(route);
    if (!this.isServerReachable || fault?.type === 'dropRequest') {
      response.destroy();
      return;
    }
    if (fault?.type === 'respond') {
      request
        .resume()
        .on('end', () => response.writeHead(fault.status).end(fault.body));
      return;
    }
    const upstream = http.request(
      this.targetUrl + url,
      {method, headers},
      async reply => {
        if (fault?.type === 'dropReply') {
          reply.resume();
          response.destroy();
          return;
        }
        await fault?.release();
        reply.pipe(response.writeHead(reply.statusCode!, reply.headers));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  }
}
