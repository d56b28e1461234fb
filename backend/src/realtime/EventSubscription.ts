import pg from 'pg';

import { EVENT_CHANNEL, type EventEnvelope } from './publishEvent';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface SubscriptionOptions {
  databaseUrl: string;
  /** Called in commit order. */
  onEvent: (envelope: EventEnvelope) => void;
  /** Events are lost from this call until isListening is true again. */
  onInterruption: (error: unknown) => void;
}

/** This process's LISTEN connection, which reopens itself after a failure. */
export class EventSubscription {
  isListening = false;
  private client: pg.Client | null = null;
  /** The next probe while listening, else the next connection attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SubscriptionOptions) {}

  async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      application_name: EVENT_CHANNEL,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', error => this.handleFailure(client, error));
    client.on('notification', ({ payload = '' }) =>
      this.options.onEvent(JSON.parse(payload) as EventEnvelope),
    );
    await client.connect().then(
      () => this.sendListenCommand(client),
      (error: unknown) => this.handleFailure(client, error),
    );
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** LISTEN is idempotent, so repeating it also serves as the probe that detects a silently dropped connection. */
  private async sendListenCommand(client: pg.Client): Promise<void> {
    try {
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      this.handleFailure(client, error);
    }
    if (client === this.client) {
      this.isListening = true;
      this.timer = setTimeout(
        () => void this.sendListenCommand(client),
        PROBE_INTERVAL_MS,
      );
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client === this.client) {
      void this.stopListening();
      this.options.onInterruption(error);
      this.timer = setTimeout(
        () => void this.startListening(),
        RECONNECT_DELAY_MS,
      );
    }
  }
}
