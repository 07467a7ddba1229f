/** The plan as the app receives it. A seat is its index: the shop's ids stay on the server. */
import { z } from 'zod';

const rowSchema = z.object({
  zoneIndex: z.int(),
  number: z.string(),
  /** The shop's wording for the row and its seats; `%s` stands for the number. */
  rowLabel: z.string().nullable(),
  seatLabel: z.string().nullable(),
  numberPosition: z.enum(['start', 'end', 'both', 'none']),
  /** The seats of a row are consecutive and in the order in which they stand. */
  firstSeatIndex: z.int(),
  seatCount: z.int(),
});

const pointSchema = z.object({ x: z.number(), y: z.number() });

const boundsSchema = z.object({
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
});

const areaSchema = z.object({
  /** SVG path data in plan coordinates; empty for an area that is only text. */
  path: z.string(),
  bounds: boundsSchema,
  /** Null for an area that is only an outline. */
  color: z.string().nullable(),
  label: pointSchema
    .extend({ text: z.string(), size: z.number(), rotation: z.number() })
    .nullable(),
});

export const seatPlanSchema = z.object({
  zoneNames: z.array(z.string()),
  categories: z.array(z.object({ name: z.string(), color: z.string().nullable() })),
  rows: z.array(rowSchema),
  areas: z.array(areaSchema),
  /** One array per property, which compresses better than one object per seat. */
  seats: z.object({
    x: z.array(z.number()),
    y: z.array(z.number()),
    radius: z.array(z.number()),
    number: z.array(z.string()),
    categoryIndex: z.array(z.int()),
  }),
});

export type SeatPlan = z.infer<typeof seatPlanSchema>;
export type PlanRow = z.infer<typeof rowSchema>;
export type PlanArea = z.infer<typeof areaSchema>;
export type Point = z.infer<typeof pointSchema>;
export type Bounds = z.infer<typeof boundsSchema>;
