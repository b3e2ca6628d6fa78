import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Resolves once `port` accepts connections. The wait does not keep the process alive. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortOpen(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
