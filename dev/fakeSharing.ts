import type { ShareRequest, Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {
  requests: ShareRequest[];
}

export function createFakeSharing(): FakeSharing {
  const requests: ShareRequest[] = [];
  return {
    requests,
    async shareFile(request) {
      requests.push(request);
    },
  };
}
