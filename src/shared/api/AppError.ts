import i18next from 'i18next';
import { errors } from '../i18n/en/errors';
import type { ErrorBody } from './schema';

export type KnownErrorCode = keyof typeof errors;

/** A failure that can be explained to the user. `status` is null unless the server answered. */
export class AppError extends Error {
  constructor(
    readonly body: ErrorBody,
    readonly status: number | null = null,
    cause?: unknown,
  ) {
    super(`code=${body.code} status=${status}`, { cause });
  }

  get code(): string {
    return this.body.code;
  }

  /** True when the request may have been applied, or may succeed if it is repeated unchanged. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createLocalError(code: KnownErrorCode, cause?: unknown): AppError {
  return new AppError({ code, message: errors[code] }, null, cause);
}

export function convertToAppError(error: unknown): AppError {
  return error instanceof AppError ? error : createLocalError('unexpected_error', error);
}

/** Translates a known `body.code`, and otherwise returns the server's own message. */
export function translateErrorBody(body: ErrorBody): string {
  return isKnownErrorCode(body.code) ? i18next.t(body.code, { ns: 'errors' }) : body.message;
}

export function describeError(error: unknown): string {
  return translateErrorBody(convertToAppError(error).body);
}

function isKnownErrorCode(code: string): code is KnownErrorCode {
  return code in errors;
}
