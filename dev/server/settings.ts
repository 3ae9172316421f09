import { userInfo } from 'node:os';

// Homebrew and Postgres.app create a role named after the operating-system user.
const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/plinth_dev`;

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
export const API_PORT = Number(process.env.PORT ?? 4000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
