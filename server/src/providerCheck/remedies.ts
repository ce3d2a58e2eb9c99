import type { FailureCause } from '../provider';

const OF_STATUS: Record<number, string> = {
  401: 'The key was refused. Check TUTOR_API_KEY.',
  403: 'The key may not use this model. Check TUTOR_API_KEY and the account’s permissions.',
  404: 'The model or the address was not found. Check TUTOR_MODEL, TUTOR_READING_MODEL, and that TUTOR_BASE_URL ends in its version, such as /v1.',
};

const OF_CAUSE: Record<FailureCause, string> = {
  truncated:
    'A reply was cut short. Raise TUTOR_EFFORT, which also raises the cap on output. With Ollama, set OLLAMA_CONTEXT_LENGTH=16384.',
  off_schema: 'A reply was not the JSON that was asked for. Choose a model that supports structured output.',
  rate_limited: 'The provider limits this key’s rate. Wait, or raise the limit.',
  quota_spent: 'The account is out of credit. Add some, or use another key.',
  rejected:
    'The provider rejected a request. Check that TUTOR_MODEL and TUTOR_READING_MODEL take pictures and structured output.',
  unavailable: 'The provider could not be reached. Check TUTOR_BASE_URL and the network.',
};

export const remedyFor = ({ cause, status = 0 }: { cause: FailureCause; status?: number }): string =>
  OF_STATUS[status] ?? OF_CAUSE[cause];

export const REMEDIES = {
  slow: 'A request passed the time limit. Lower TUTOR_EFFORT, or choose a faster TUTOR_MODEL or TUTOR_READING_MODEL.',
  misread:
    'Neat writing was misread, so students would often be asked what they wrote. Choose a stronger TUTOR_READING_MODEL.',
  weak: 'The model refused, misjudged or gave an answer away. Raise TUTOR_EFFORT, or choose a stronger TUTOR_MODEL.',
};
