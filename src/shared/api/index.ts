export * from './AppError';
export { buildRequest, type HttpRequest } from './endpoints';
export * from './http';
export type * from './schema';
