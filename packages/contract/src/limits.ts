const MEGABYTE = 1024 * 1024;

/** Every limit that the app and the server both enforce. */
export const LIMITS = {
  titleLength: 80,
  problemLength: 5000,
  askLength: 500,
  threadTurns: 12,
  threadTurnLength: 4000,
  reportCommentLength: 1000,
  pagesPerSession: 50,
  pagesPerReview: 10,
  linesPerPage: 200,
  lineLength: 1000,
  earlierLines: 200,
  rechecksPerRequest: 10,
  imageSide: 1568,
  imageBytes: 1.5 * MEGABYTE,
  sourceBytes: 20 * MEGABYTE,
  sourcePages: 300,
  minQuestions: 5,
  maxQuestions: 20,
  appTimeoutMs: 60_000,
  /** Inside the app's timeout, so that the app hears why a request failed. */
  serverTimeoutMs: 55_000,
} as const;
