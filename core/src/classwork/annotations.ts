import * as z from 'zod';
import { idSchema } from '../common';

/** Coordinates run from 0 to this value across a page's width and down its height. */
export const ANNOTATION_SCALE = 1_000;
export const MAX_ANNOTATION_COUNT = 500;
export const MAX_STROKE_POINT_COUNT = 300;

const coordinateSchema = z.int().min(0).max(ANNOTATION_SCALE);

/** A tutor's mark on one photo. A tick or a cross has one point. */
const annotationSchema = z.object({
  fileId: idSchema,
  kind: z.enum(['tick', 'cross', 'pen']),
  points: z
    .array(z.tuple([coordinateSchema, coordinateSchema]))
    .min(1)
    .max(MAX_STROKE_POINT_COUNT),
});
export type Annotation = z.infer<typeof annotationSchema>;

export const annotationsSchema = z.array(annotationSchema).max(MAX_ANNOTATION_COUNT);
