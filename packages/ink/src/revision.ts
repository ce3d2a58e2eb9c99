export interface RevisionState {
  revision: number;
  /** A tutor request has seen this revision. */
  referenced: boolean;
}

export const FIRST_REVISION: RevisionState = { revision: 1, referenced: false };

/** The revision goes up by one on the first change after a tutor request references it. */
export function revisionAfterChange(state: RevisionState): RevisionState {
  return state.referenced ? { revision: state.revision + 1, referenced: false } : state;
}
