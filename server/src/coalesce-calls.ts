/** Wraps `operation` so that a call joins the one in progress instead of starting another. */
export function coalesceCalls<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () => {
    pendingResult ??= operation().finally(() => {
      pendingResult = undefined;
    });
    return pendingResult;
  };
}
