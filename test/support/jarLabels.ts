import type {CustomSheet} from '@/entities/sheet/model/sheetSchemas';

/** A custom sheet: eight labels on A5. */
export const JAR_LABELS: CustomSheet = {
  id: '7c0f6a52-3f0b-4a53-9d0e-5b1f1c2a9e11',
  name: 'Jar labels',
  layout: {
    pageWmm: 148,
    pageHmm: 210,
    cols: 2,
    rows: 4,
    labelWmm: 60,
    labelHmm: 45,
    marginTopMm: 12,
    marginLeftMm: 12,
    gapXmm: 4,
    gapYmm: 2,
  },
};
