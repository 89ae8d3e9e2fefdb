/** Moves the app's clock to `time`, from where it keeps running, until the mocks are restored. */
export function shiftClock(time) {
  const getRealTimeMs = Date.now;
  const offsetMs = Date.parse(time) - getRealTimeMs();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + offsetMs);
}
