import type { FeedbackItem, FeedbackRepository } from '../../src/modules/feedback/repository';
import { updateRow } from './tables';

export function createMemoryFeedbackRepository(): FeedbackRepository {
  const itemsById = new Map<string, FeedbackItem>();
  return {
    async createItem(item) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    },

    async claimDueItem(now, retryAt) {
      const [item] = [...itemsById.values()]
        .filter(({ forwardAt }) => forwardAt !== null && forwardAt <= now)
        .sort((first, second) => Number(first.forwardAt) - Number(second.forwardAt));
      return item === undefined ? null : updateRow(itemsById, item.id, { forwardAt: retryAt });
    },

    async markItemForwarded(id) {
      updateRow(itemsById, id, { forwardAt: null });
    },
  };
}
