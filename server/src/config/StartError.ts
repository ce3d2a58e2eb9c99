/** Stops the start. Its message is written for the operator and is printed as it stands. */
export class StartError extends Error {
  override name = 'StartError';
}
