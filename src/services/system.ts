export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface System {
  getNow(): Date;
  getLocale(): DeviceLocale;
  createId(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
