import { weightRoutes, type WeighIn } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { defineWriteKind } from './writeKind';

export interface WeighInChange {
  seasonId: string;
  date: IsoDate;
  /** Null deletes the day's entry. */
  kg: number | null;
}

export const weightWrites = {
  weighIn: defineWriteKind({
    getPartitionKey: ({ seasonId }: WeighInChange) => `journey.${seasonId}`,
    send({ api }, { seasonId, date, kg }: WeighInChange): Promise<WeighIn | undefined> {
      const params = { id: seasonId, date };
      return kg === null
        ? api.call(weightRoutes.deleteWeighIn, { params })
        : api.call(weightRoutes.saveWeighIn, { params, body: { kg } });
    },
  }),
};
