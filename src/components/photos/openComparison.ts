import { router } from 'expo-router';

import type { PhotoPair } from '@/engine/photoTimeline';

export function openComparison([left, right]: PhotoPair): void {
  router.navigate({ pathname: '/photos/compare', params: { left: left.id, right: right.id } });
}
