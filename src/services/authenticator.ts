export interface Authenticator {
  /** False when the device has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Resolves to true when the user passed Face ID, fingerprint or the device passcode. */
  authenticate(): Promise<boolean>;
}
