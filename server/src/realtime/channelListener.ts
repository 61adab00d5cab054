import { SECOND_MS } from '@wayfellow/core/dates';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
const PROBE_INTERVAL_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;

interface ChannelOptions {
  clientConfig: pg.ClientConfig;
  channel: string;
  log: FastifyBaseLogger;
  onPayload(payload: string): void;
  /** Notifications that were sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds a LISTEN connection and replaces it when it fails. Returns a function that closes it. */
export async function listenToChannel(options: ChannelOptions): Promise<() => Promise<void>> {
  const { clientConfig, channel, log } = options;
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let pendingReconnect: Promise<void> | undefined;
  let isClosed = false;

  async function connect(): Promise<void> {
    const newClient = new pg.Client({ ...clientConfig, query_timeout: QUERY_TIMEOUT_MS });
    newClient.on('error', (error) => log.warn({ err: error }, 'LISTEN connection failed'));
    newClient.on('notification', ({ payload = '' }) => options.onPayload(payload));
    try {
      await newClient.connect();
      await newClient.query(`listen ${channel}`);
    } catch (error) {
      void newClient.end();
      throw error;
    }
    // A half-open connection raises no error until it is used. Repeating LISTEN changes nothing.
    const probeTimer = setInterval(() => {
      newClient.query(`listen ${channel}`).catch(() => newClient.end());
    }, PROBE_INTERVAL_MS);
    newClient.once('end', () => {
      clearInterval(probeTimer);
      scheduleReconnect();
    });
    client = newClient;
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      pendingReconnect = connect().then(options.onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await pendingReconnect;
    await client.end();
  };
}
