/** Records why something failed. Nothing leaves the device. */
export interface LogService {
  logError(message: string, cause: unknown): void;
}

export const deviceLogService: LogService = {
  // React Native forwards the console to logcat and to the iOS system log.
  logError: (message, cause) => console.error(`[Sixwit] ${message}`, cause),
};
