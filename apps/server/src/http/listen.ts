import type { FastifyInstance } from 'fastify';
import type { Config } from '../platform/config.ts';
import { errorCode } from '../platform/database/errors.ts';
import { StartupError } from '../platform/startup-error.ts';

function advice(code: string | undefined, { host, port }: Config): string | undefined {
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is taken. Stop the program that has it, or set PORT to another number.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Set PORT to a number above 1023.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return `${host} is not an address of this machine. Set HOST to one, like 127.0.0.1.`;
    default:
      return undefined;
  }
}

/** Starts listening, and returns the port. */
export async function listen(server: FastifyInstance, config: Config): Promise<number> {
  try {
    await server.listen({ host: config.host, port: config.port });
  } catch (error) {
    const line = advice(errorCode(error), config);
    throw line ? new StartupError(line) : error;
  }
  return Number(new URL(server.listeningOrigin).port || 80);
}
