export interface ShareRequest {
  uri: string;
  mimeType: 'application/pdf' | 'text/csv' | 'application/zip' | 'text/plain';
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user cancels it. */
  shareFile(request: ShareRequest): Promise<void>;
}
