import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export function localAddress(app: FastifyInstance): string {
    return `http://localhost:${(app.server.address() as AddressInfo).port}`;
}

/** Never taken from a request's Host header, which its sender chooses. */
export function appAddress(app: FastifyInstance, settings: Settings): string {
    return settings.PUBLIC_URL ?? localAddress(app);
}
