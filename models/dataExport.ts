import {z} from 'zod';
import {idSchema} from './primitives';

export const EXPORT_DATASETS = ['customers', 'ledger', 'orders', 'items'] as const;
export type ExportDataset = (typeof EXPORT_DATASETS)[number];

export const exportParamsSchema = z.object({storeId: idSchema, dataset: z.enum(EXPORT_DATASETS)});
