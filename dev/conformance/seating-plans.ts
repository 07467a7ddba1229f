/** Loads two real seating plans and checks that every seat can be seen, tapped and named. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findBestSeats } from '@/domain/seating/best-seats';
import { convertLayout, SeatPlanError } from '@/domain/seating/convert-layout';
import { containsPoint, getDistance } from '@/domain/seating/geometry';
import { findSeatAt, type PreparedPlan, preparePlan } from '@/domain/seating/prepared-plan';
import { formatSeatLabel } from '@/domain/seating/seat-label';
import { seatPlanSchema } from '@/domain/seating/seat-plan';
import { type ShopLayout, shopLayoutSchema } from '@/domain/seating/shop-layout';

const WORDING = { row: 'Row %s', seat: 'Seat %s' };

async function readLayout(fixtureDirectory: string, name: string): Promise<ShopLayout> {
  const text = await readFile(
    path.join(fixtureDirectory, 'shop', `seating-plan-${name}.json`),
    'utf8',
  );
  return shopLayoutSchema.parse(JSON.parse(text));
}

function prefixSeatGuids(layout: ShopLayout): ShopLayout {
  const copy = structuredClone(layout);
  for (const zone of copy.zones) {
    for (const seat of zone.rows.flatMap((row) => row.seats))
      seat.seat_guid = `${zone.name}-${seat.seat_guid}`;
  }
  return copy;
}

/** Converts as the server does, and prepares what the app would receive. */
function loadPlan(layout: ShopLayout): PreparedPlan {
  return preparePlan(seatPlanSchema.parse(JSON.parse(JSON.stringify(convertLayout(layout).plan))));
}

function checkSeats(plan: PreparedPlan, expectedSeatCount: number): void {
  assert.equal(plan.seats.length, expectedSeatCount);
  for (const seat of plan.seats) {
    const label = formatSeatLabel(plan, seat, WORDING);
    const coveringSeats = plan.seats.filter(
      (other) => other !== seat && getDistance(seat, other) < seat.radius + other.radius,
    );
    assert.ok(containsPoint(plan.bounds, seat), `${label} is outside the plan's bounds`);
    assert.equal(coveringSeats.length, 0, `${label} is covered by another seat`);
    assert.equal(findSeatAt(plan, seat, 0), seat, `A tap on ${label} hits another seat`);
  }
  const labels = new Set(plan.seats.map((seat) => formatSeatLabel(plan, seat, WORDING)));
  assert.equal(labels.size, expectedSeatCount, 'Seat labels are not unique');
}

function getBestSeatLabels(plan: PreparedPlan): string[] | undefined {
  return findBestSeats(plan, 2, () => true)?.map((seat) => formatSeatLabel(plan, seat, WORDING));
}

async function checkTheatre(fixtureDirectory: string): Promise<void> {
  const layout = await readLayout(fixtureDirectory, 'theatre');
  // The balcony repeats guids of the stalls, which the current shop rejects too.
  assert.throws(() => convertLayout(layout), SeatPlanError);

  const plan = loadPlan(prefixSeatGuids(layout));
  checkSeats(plan, 1057);
  assert.deepEqual(
    plan.areas.map(({ label, color }) => [label?.text, color]),
    [
      ['BÜHNE', '#eeeeee'],
      ['BALCONY', null],
    ],
  );
  // The first row has three aisles.
  assert.deepEqual(
    plan.segments.slice(0, 4).map(({ length }) => length),
    [3, 10, 10, 3],
  );
  assert.deepEqual(getBestSeatLabels(plan), [
    'Parkett · Row 1 · Seat 14',
    'Parkett · Row 1 · Seat 15',
  ]);
}

async function checkSportsHall(fixtureDirectory: string): Promise<void> {
  const plan = loadPlan(await readLayout(fixtureDirectory, 'sports-hall'));
  checkSeats(plan, 1252);
  assert.equal(plan.rows.length, 63);
  assert.equal(plan.categories[0]?.color, '#e87722');
  assert.match(getBestSeatLabels(plan)?.[0] ?? '', /^Block (B · Row 1|E · Row 6) ·/);
}

export async function checkSeatingPlans(fixtureDirectory: string): Promise<void> {
  await checkTheatre(fixtureDirectory);
  await checkSportsHall(fixtureDirectory);
}
