import { getText, type TextKey, type TextParams } from '../i18n/text';

/** An expected failure whose cause the user can be told in their language. */
export class AppError extends Error {
  constructor(
    readonly textKey: TextKey,
    readonly textParams: TextParams = {},
  ) {
    super(`AppError with textKey=${textKey}`);
    this.name = 'AppError';
  }
}

/** Returns what a screen says about `error`. */
export function describeError(
  error: unknown,
  fallbackKey: TextKey = 'error.unexpected',
): string {
  if (error instanceof AppError) {
    return getText(error.textKey, error.textParams);
  }
  const detail = error instanceof Error ? error.message : String(error);
  return getText(fallbackKey, { detail });
}

/** Receives failures of work that no caller is awaiting. */
export type ErrorHandler = (error: unknown) => void;

/** A rejected input. A form shows the message beside `field`. */
export class FieldError extends AppError {
  constructor(
    readonly field: string,
    textKey: TextKey,
    textParams?: TextParams,
  ) {
    super(textKey, textParams);
  }
}
