import type { ServerContext } from '../context.ts';
import type { TypedServer } from '../http/typedServer.ts';

export function registerTrendRoutes(_server: TypedServer, _context: ServerContext): void {}
