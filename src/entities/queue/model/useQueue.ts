import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {QueueRow} from './queueRow';
import type {Queue} from './queueStore';

export const [QueueContext, useQueue] = createRequiredContext<Queue>('Queue');

export function useQueueRows(): readonly QueueRow[] {
  return useStore(useQueue().store);
}
