export * from './createApiClient';
export * from './errors';
export type * from './types';
