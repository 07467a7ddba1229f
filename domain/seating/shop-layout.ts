/** The parts of the shop's seating plan format that Foyer reads. */
import { z } from 'zod';

const positionSchema = z.object({ x: z.number(), y: z.number() });

const seatSchema = z.object({
  seat_guid: z.string(),
  seat_number: z.string(),
  position: positionSchema,
  category: z.string(),
  radius: z.number().optional(),
});

const rowSchema = z.object({
  row_number: z.string(),
  row_label: z.string().nullish(),
  seat_label: z.string().nullish(),
  row_number_position: z.enum(['start', 'end', 'both']).nullish(),
  position: positionSchema.optional(),
  seats: z.array(seatSchema),
});

const areaSchema = z.object({
  shape: z.string().optional(),
  color: z.string().optional(),
  position: positionSchema.optional(),
  rotation: z.number().optional(),
  rectangle: z.object({ width: z.number(), height: z.number() }).optional(),
  circle: z.object({ radius: z.number() }).optional(),
  ellipse: z.object({ radius: positionSchema }).optional(),
  polygon: z.object({ points: z.array(positionSchema) }).optional(),
  text: z
    .object({ text: z.string(), position: positionSchema, size: z.number().optional() })
    .optional(),
});

const zoneSchema = z.object({
  name: z.string().optional(),
  position: positionSchema,
  rows: z.array(rowSchema),
  areas: z.array(areaSchema).optional(),
});

export const shopLayoutSchema = z.object({
  categories: z.array(z.object({ name: z.string(), color: z.string().optional() })),
  zones: z.array(zoneSchema),
});

export type ShopLayout = z.infer<typeof shopLayoutSchema>;
export type ShopZone = z.infer<typeof zoneSchema>;
export type ShopRow = z.infer<typeof rowSchema>;
export type ShopSeat = z.infer<typeof seatSchema>;
export type ShopArea = z.infer<typeof areaSchema>;

export const DEFAULT_SEAT_RADIUS = 10;

export function getSeatRadius(seat: ShopSeat): number {
  return seat.radius !== undefined && seat.radius >= 1 ? seat.radius : DEFAULT_SEAT_RADIUS;
}
