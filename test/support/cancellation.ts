/** Returns progress options that cancel an operation at its first progress report. */
export function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
