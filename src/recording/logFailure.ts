/** Logs the cause of a failure that the user sees only as a state. Returns null, for use in `catch`. */
export const logFailure = (error: unknown): null => {
  console.warn("A recording operation failed.", error);
  return null;
};
