import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createArenaLayout } from '@/dev/seed/arena-layout';
import type { PlanSeat, PreparedPlan } from '@/domain/seating/prepared-plan';
import { renderComponent } from '@/tests/support/render-component';
import { createGridZone, createLayout, prepareLayout } from '@/tests/support/seat-layouts';
import { SeatMap, type SeatMapHandle } from './SeatMap';
import { SEAT_TAP_TEST_ID } from './use-plan-gestures';

const CATEGORY_COLORS = ['#2563eb', '#0d9488', '#7c3aed'];
const VIEWPORT = { width: 800, height: 600 };
const CENTRE = { x: 400, y: 300 };

const arena = prepareLayout(createArenaLayout(20_000));
// One seat, which the fitted plan shows in the centre.
const singleSeatPlan = prepareLayout(createLayout({ ...createGridZone(['f']), areas: [] }));

function renderMap(plan: PreparedPlan) {
  const ref = createRef<SeatMapHandle>();
  const onSeatPress = jest.fn();
  const states = 'fffshb'.repeat(plan.seats.length).slice(0, plan.seats.length);
  const createMap = (selectedSeats: PlanSeat[]) => (
    <SeatMap
      {...{ ref, plan, states, selectedSeats, onSeatPress }}
      categoryColors={CATEGORY_COLORS}
    />
  );
  renderComponent(createMap([]));
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  return {
    ref,
    onSeatPress,
    selectSeats: (seats: PlanSeat[]) => screen.rerender(createMap(seats)),
  };
}

function listNativeViews(typePattern = /./) {
  return screen.root.findAll(
    (node) => typeof node.type === 'string' && typePattern.test(node.type),
  );
}

function getDrawnText(): string {
  return listNativeViews(/TSpan/)
    .map((view) => view.props.content)
    .join('');
}

async function finishAnimations(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function tapAt(point: { x: number; y: number }): Promise<void> {
  fireGestureHandler(getByGestureTestId(SEAT_TAP_TEST_ID), [{ state: State.END, ...point }]);
  await act(() => jest.advanceTimersByTimeAsync(50));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SeatMap with 20,000 seats', () => {
  it('mounts at most 300 native views for the whole plan', () => {
    renderMap(arena).selectSeats(arena.seats.slice(0, 500));

    expect(listNativeViews().length).toBeLessThanOrEqual(300);
  });

  it('shows seat numbers once zoomed in, with at most 300 native views', async () => {
    const { ref } = renderMap(arena);
    expect(getDrawnText()).toBe('STAGE');

    act(() => ref.current?.showSeats(arena.seats.slice(1500, 1501)));
    await finishAnimations();

    expect(getDrawnText()).toMatch(/\d{300}/);
    expect(listNativeViews().length).toBeLessThanOrEqual(300);
  });

  it('does not render the other seats again when one is selected', async () => {
    const { selectSeats } = renderMap(arena);
    await finishAnimations();
    const propsBefore = listNativeViews(/RNSVG/).map((view) => view.props);

    selectSeats(arena.seats.slice(0, 1));

    const propsAfter = listNativeViews(/RNSVG/).map((view) => view.props);
    expect(propsAfter.length).toBeGreaterThan(propsBefore.length);
    expect(propsBefore.filter((props) => !propsAfter.includes(props))).toHaveLength(0);
  });

  it('zooms in on a tap instead of selecting a seat that is too small to aim at', async () => {
    const { onSeatPress } = renderMap(arena);

    await tapAt(CENTRE);
    await finishAnimations();

    expect(onSeatPress).not.toHaveBeenCalled();
    expect(getDrawnText()).toMatch(/\d/);
  });
});

describe('SeatMap', () => {
  it('reports the tapped seat', async () => {
    const { onSeatPress } = renderMap(singleSeatPlan);

    await tapAt(CENTRE);

    expect(onSeatPress.mock.calls).toEqual([[singleSeatPlan.seats[0]]]);
  });

  it('reports a double tap on a seat once', async () => {
    const { onSeatPress } = renderMap(singleSeatPlan);

    await tapAt(CENTRE);
    await tapAt(CENTRE);

    expect(onSeatPress).toHaveBeenCalledTimes(1);
  });

  it('zooms in on a double tap beside the seats', async () => {
    renderMap(singleSeatPlan);
    const getDrawnWidth = (): number => listNativeViews(/SvgView/)[0]?.props.vbWidth;
    const widthBefore = getDrawnWidth();

    await tapAt({ x: 100, y: 100 });
    await tapAt({ x: 100, y: 100 });
    await finishAnimations();

    expect(getDrawnWidth()).toBeLessThan(widthBefore);
  });
});
