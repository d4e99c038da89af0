import { hasErrorCode } from '@creator-planner/core/api/errors';
import { formatCount } from '@creator-planner/core/text/numberText';

export function describeSignInError(error: unknown): string {
  if (hasErrorCode(error, 'invalid_code')) {
    return 'That code didn’t work. Check it, or ask for a new one.';
  }
  if (hasErrorCode(error, 'rate_limited')) {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `You can ask for a new code in ${formatCount(minuteCount, 'minute')}.`;
  }
  return 'Sign-in unavailable, retry';
}
