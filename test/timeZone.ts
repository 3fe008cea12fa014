/** Changes the process time zone until the end of the current test. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
