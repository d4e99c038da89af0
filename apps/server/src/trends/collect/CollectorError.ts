/**
 * `quota` defers one target, and `rateLimit` all remaining ones.
 * `request` fails one target, and `credentials` the whole source.
 */
type CollectorErrorKind = 'quota' | 'rateLimit' | 'request' | 'credentials';

/** Its message never quotes the platform's, which can repeat a token or a creator's niche. */
export class CollectorError extends Error {
  readonly kind: CollectorErrorKind;

  constructor(kind: CollectorErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function isQuotaError(error: unknown): boolean {
  return error instanceof CollectorError && error.kind === 'quota';
}
