/** Runs `compute` once for each distinct text. The cache lives as long as the returned function. */
export const memoizeByText = <Result>(compute: (text: string) => Result) => {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
};
