import {
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import type { ErrorCode } from '@sameroll/contracts/errors';

/** Matches `METHOD /path`, without the query: a string exactly, a RegExp by test. */
type RoutePattern = string | RegExp;

type Fault =
  | { type: 'dropResponse' }
  | { type: 'fail'; statusCode: number; code: ErrorCode }
  | { type: 'pause'; resumed: Promise<void> };

interface FaultRule {
  pattern: RoutePattern;
  fault: Fault;
}

/** The network between one fake device and the backend: forwards HTTP and WebSocket traffic. */
export class NetworkProxy {
  /** `METHOD /path` of each HTTP request that arrived while connected, oldest first. */
  readonly requests: string[] = [];
  /** The path and the query of the same requests. */
  readonly requestUrls: string[] = [];
  /** `METHOD /path` of each request whose response dropNextResponse has dropped. */
  readonly droppedResponses: string[] = [];
  private isConnected = true;
  private readonly openStreams = new Set<Duplex | ServerResponse>();
  private readonly rules = new Set<FaultRule>();

  constructor(private readonly backendUrl: URL) {}

  /** While disconnected, open sockets, requests in progress and new requests all fail. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.resetConnections();
    }
  }

  /** Breaks the open sockets and the requests in progress. */
  resetConnections(): void {
    this.openStreams.forEach(stream => stream.destroy());
  }

  /** Lets the backend complete the next matching request, then breaks the connection. */
  dropNextResponse(pattern: RoutePattern): void {
    this.addRule(pattern, { type: 'dropResponse' });
  }

  /** Answers matching requests with an API error, unforwarded, until the result is called. */
  failRequests(
    pattern: RoutePattern,
    statusCode = 500,
    code: ErrorCode = 'internal_error',
  ): () => void {
    return this.addRule(pattern, { type: 'fail', statusCode, code });
  }

  /** Delays matching requests until the result is called. */
  pauseRequests(pattern: RoutePattern): () => void {
    let resumeRequests = () => {};
    const resumed = new Promise<void>(resolve => (resumeRequests = resolve));
    const removeRule = this.addRule(pattern, { type: 'pause', resumed });
    return () => {
      removeRule();
      resumeRequests();
    };
  }

  handleRequest = async (
    request: IncomingMessage,
    response: ServerResponse,
  ) => {
    if (!this.acceptStream(response)) {
      return;
    }
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    this.requests.push(route);
    this.requestUrls.push(request.url ?? '');
    const fault = this.takeFault(route);
    if (fault?.type === 'fail') {
      const body = JSON.stringify({
        code: fault.code,
        message: 'Injected fault',
      });
      response.writeHead(fault.statusCode, {
        'Content-Type': 'application/json',
      });
      request.resume().on('end', () => response.end(body));
      return;
    }
    if (fault?.type === 'pause') {
      await fault.resumed;
    }
    const { method, url: path, headers } = request;
    const upstream = createRequest(this.backendUrl, {
      method,
      path,
      headers,
      agent: false,
    });
    upstream.on('response', result => {
      if (fault?.type === 'dropResponse') {
        this.droppedResponses.push(route);
        result.resume().on('end', () => response.destroy());
        return;
      }
      response.writeHead(result.statusCode ?? 502, result.headers);
      pipeline(result, response, () => upstream.destroy());
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    pipeline(request, upstream, () => {});
  };

  handleUpgrade = (request: IncomingMessage, socket: Duplex) => {
    if (!this.acceptStream(socket)) {
      return;
    }
    const { port, hostname } = this.backendUrl;
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(request.headers)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines}\r\n`);
    pipeline(socket, upstream, socket, () => {
      socket.destroy();
      upstream.destroy();
    });
  };

  private acceptStream(stream: Duplex | ServerResponse): boolean {
    if (!this.isConnected) {
      stream.destroy();
      return false;
    }
    this.openStreams.add(stream);
    stream.on('close', () => this.openStreams.delete(stream));
    return true;
  }

  private addRule(pattern: RoutePattern, fault: Fault): () => void {
    const rule = { pattern, fault };
    this.rules.add(rule);
    return () => {
      this.rules.delete(rule);
    };
  }

  private takeFault(route: string): Fault | undefined {
    const rule = [...this.rules].find(({ pattern }) =>
      typeof pattern === 'string' ? pattern === route : pattern.test(route),
    );
    if (rule?.fault.type === 'dropResponse') {
      this.rules.delete(rule);
    }
    return rule?.fault;
  }
}
