import type { AppDataWriteRequest } from './api';

export type AppDataWrite = Required<AppDataWriteRequest> & { appId: string };
