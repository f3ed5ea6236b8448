import { once } from 'node:events';
import { connect } from 'node:net';
import type { Environment } from '../../server/src/config/environment';
import { StartError } from '../../server/src/config/startError';

const MAX_PORT = 65_535;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

// A successful bind would prove nothing: macOS allows a wildcard listener beside a loopback one.
async function hasListener(port: number, address: string): Promise<boolean> {
  const socket = connect(port, address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Throws a `StartError` if the variable `name` is no port or its port is in use. */
export async function readFreePort(
  environment: Environment,
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(environment[name]?.trim() || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new StartError(
      `Invalid configuration: ${name} must be an integer from 1 to ${MAX_PORT}.`,
    );
  }
  for (const address of LOOPBACK_ADDRESSES) {
    if (await hasListener(port, address)) {
      throw new StartError(
        `Port ${port} is already in use. Stop the process that listens on it or set ${name} to a free port.`,
      );
    }
  }
  return port;
}
