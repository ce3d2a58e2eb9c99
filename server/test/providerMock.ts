import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LineRole } from '@whiteboard/contract';
import type { ProviderSettings } from '../src/config/settings';
import { readWireRequest, wireReply, type Ending, type WireBody, type WireRequest } from './providerWire';

export type MockFailure =
  'refusal' | 'truncated' | 'off_schema' | 'hang' | 'insufficient_quota' | 'invalid_prompt' | 401 | 429 | 500;
export type MockLine = string | { text: string; role?: LineRole; legible?: boolean };

export interface MockCall extends WireRequest {
  kind: 'reading' | 'feedback' | 'other';
  headers: IncomingHttpHeaders;
  body: WireBody;
  /** The caller hung up before the reply. */
  aborted: boolean;
}

export interface MockFeedback {
  feedback?: string;
  finalAnswer?: string;
  cannotHelp?: string;
  photoText?: string;
  facts?: string[];
  judgements?: { page?: number; line: number; verdict: string; note?: string }[];
}

/** Returns the reply as an object or as raw text, or undefined to leave the call to the script. */
type Responder = (call: MockCall) => object | string | undefined;

function kindOf({ fields }: WireRequest): MockCall['kind'] {
  if (fields.includes('feedback')) return 'feedback';
  return fields.includes('lines') ? 'reading' : 'other';
}

const workingIn = ({
  text,
}: WireRequest): { page?: number; line: number; calculation: string; copy?: true }[] =>
  JSON.parse(/^<working>\n(.*)$/m.exec(text)?.[1] ?? '[]');

/** By default the mock agrees with the checker, as a model is told to. */
const provedErrorsIn = (call: WireRequest) =>
  workingIn(call)
    .filter(({ calculation }) => calculation === 'wrong')
    .map(({ page, line }) => ({ page, line, verdict: 'wrong', note: '' }));

const textOf = (line: MockLine = '') => (typeof line === 'string' ? line : line.text);

/** A scriptable model provider on a loopback port. It speaks all four providers' protocols at once. */
export class ProviderMock {
  calls: MockCall[] = [];
  private pages: MockLine[][] = [];
  private secondPages?: MockLine[][];
  private feedbacks: MockFeedback[] = [];
  private responder?: Responder;
  private failure?: { with: MockFailure; on?: MockCall['kind'] };
  private delayMs = 0;
  private knowsNoEffort = false;
  private readonly server = createServer((request, response) => {
    json(request)
      .then((body) => this.serve(request.url ?? '', request.headers, body as WireBody, response))
      .catch(() => response.destroy());
  });

  static async start(): Promise<ProviderMock> {
    const mock = new ProviderMock();
    await once(mock.server.listen(0, '127.0.0.1'), 'listening');
    return mock;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  settings(provider: ProviderSettings['name'] = 'openai-compatible'): ProviderSettings {
    return { name: provider, model: 'mock-model', apiKey: 'mock-key', baseUrl: this.url };
  }

  /** The server's settings that point it here. */
  env(provider: ProviderSettings['name'] = 'openai-compatible'): Record<string, string> {
    return {
      TUTOR_PROVIDER: provider,
      TUTOR_MODEL: 'mock-model',
      TUTOR_API_KEY: 'mock-key',
      TUTOR_BASE_URL: this.url,
    };
  }

  /** Each argument is one page of the request, and holds its lines from line 1. */
  reads(...pages: MockLine[][]): this {
    this.pages = pages;
    return this;
  }

  /** What the feedback call copies from the picture, where it should differ from the first reading. */
  rereads(...pages: MockLine[][]): this {
    this.secondPages = pages;
    return this;
  }

  /** The replies to feedback calls, in turn. The last one repeats. */
  says(...feedbacks: (string | MockFeedback)[]): this {
    this.feedbacks = feedbacks.map((feedback) => (typeof feedback === 'string' ? { feedback } : feedback));
    return this;
  }

  answers(responder: Responder): this {
    this.responder = responder;
    return this;
  }

  /** Fails every call, or every call of one kind, until `fails(undefined)` or `reset()`. */
  fails(failure: MockFailure | undefined, on?: MockCall['kind']): this {
    this.failure = failure && { with: failure, on };
    return this;
  }

  waits(delayMs: number): this {
    this.delayMs = delayMs;
    return this;
  }

  /** Refuses a call that sets the reasoning effort, as a model that does not reason does. */
  refusesEffort(): this {
    this.knowsNoEffort = true;
    return this;
  }

  reset(): this {
    this.knowsNoEffort = false;
    this.calls = [];
    this.secondPages = this.responder = undefined;
    return this.reads().says().fails(undefined).waits(0);
  }

  async close(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private async serve(path: string, headers: IncomingHttpHeaders, body: WireBody, response: ServerResponse) {
    const request = readWireRequest(body);
    const call: MockCall = { ...request, kind: kindOf(request), headers, body, aborted: false };
    this.calls.push(call);
    response.on('close', () => (call.aborted = !response.writableEnded));
    if (this.delayMs > 0) await sleep(this.delayMs);

    const send = (status: number, reply: object) =>
      response
        .writeHead(status, { 'content-type': 'application/json', 'retry-after-ms': '1' })
        .end(JSON.stringify(reply));
    const say = (text: string, ending: Ending) => send(200, wireReply(path, body, text, ending));

    const failure = (this.failure?.on ?? call.kind) === call.kind ? this.failure?.with : undefined;
    if (failure === 'hang') return;
    // Real providers quote the request in their errors, which is how a student's work could reach a log.
    if (typeof failure === 'number') return send(failure, { error: { message: `Failed on: ${call.text}` } });
    if (failure === 'insufficient_quota' || failure === 'invalid_prompt')
      return send(failure === 'invalid_prompt' ? 400 : 429, { error: { message: call.text, code: failure } });
    if (this.knowsNoEffort && /"(?:reasoning_effort|effort|thinkingConfig)"/.test(JSON.stringify(body)))
      return send(400, { error: { message: 'Unsupported parameter' } });
    if (failure === 'refusal') return say('I cannot help with that.', 'refusal');
    if (failure === 'truncated') return say('{"lines": [{"line": 1, "te', 'truncated');
    if (failure === 'off_schema') return say(JSON.stringify({ surprise: call.text }), 'complete');
    const reply = this.responder?.(call) ?? this.scripted(call);
    return say(typeof reply === 'string' ? reply : JSON.stringify(reply), 'complete');
  }

  private scripted(call: MockCall): object {
    if (call.kind === 'feedback') {
      const next = this.feedbacks.length > 1 ? this.feedbacks.shift() : this.feedbacks[0];
      return {
        feedback: 'Compare each line with the one above it.',
        judgements: provedErrorsIn(call),
        copies: workingIn(call)
          .filter(({ copy }) => copy)
          .map(({ page, line }) => ({
            page,
            line,
            text: textOf((this.secondPages ?? this.pages)[(page ?? 1) - 1]?.[line - 1]),
          })),
        ...next,
      };
    }
    const page = this.pages[Number(/^Page (\d+)/m.exec(call.text)?.[1] ?? 1) - 1] ?? [];
    return {
      lines: page.map((line, index) => ({
        line: index + 1,
        role: 'working',
        legible: true,
        ...(typeof line === 'string' ? { text: line } : line),
      })),
    };
  }
}
