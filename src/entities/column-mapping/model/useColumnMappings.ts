import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ColumnMappings} from './columnMappingStore';

export const [ColumnMappingsContext, useColumnMappings] =
  createRequiredContext<ColumnMappings>('ColumnMappings');
