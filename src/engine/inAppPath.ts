// A second slash or a backslash would make the value a URL with a host.
const IN_APP_PATH = /^\/(?![/\\])\S*$/;

/** True for a path of this app. `value` may come from a deep link. */
export function isInAppPath(value: unknown): value is string {
  return typeof value === 'string' && IN_APP_PATH.test(value);
}
