import { MAP, ZOOM } from '@/constants/map';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { metresBetween } from '@/domain/map/geo';
import { offsetOf, positionAt } from '@/domain/map/viewport';
import { cameraControls } from '@/services/map/camera';

const VIEW = { centre: TOWN_CENTRE, zoom: 16, width: 390, height: 690 };

function after(move, from = VIEW) {
  let camera = from;
  move(cameraControls((aim) => (camera = aim(from))));
  return camera;
}

test('a point is 2.39 m at the equator at zoom 16, and as long northwards as eastwards anywhere', () => {
  const equator = { centre: { lat: 0, lng: 0 }, zoom: 16 };
  expect(metresBetween(equator.centre, positionAt(equator, 1, 0))).toBeCloseTo(2.39, 2);
  const [east, north] = [positionAt(VIEW, 10, 0), positionAt(VIEW, 0, -10)];
  expect(metresBetween(TOWN_CENTRE, north)).toBeCloseTo(metresBetween(TOWN_CENTRE, east), 2);
  expect(north.lat).toBeGreaterThan(TOWN_CENTRE.lat);
});

test('fit shows every position, and stops short of a single one', () => {
  const positions = [spot(-3_000, 200), spot(2_500, -900), spot(0, 1_200)];
  const camera = after(({ fit }) => fit(positions));
  const widest = Math.max(...positions.map((position) => Math.abs(offsetOf(camera, position).x)));
  expect(widest).toBeCloseTo(VIEW.width / 2 - MAP.margin);
  expect(after(({ fit }) => fit([TOWN_CENTRE])).zoom).toBe(ZOOM.close);
  expect(after(({ fit }) => fit([]))).toBe(VIEW);
});

test('opening a cluster always goes closer', () => {
  const corners = [positionAt(VIEW, -150, 0), positionAt(VIEW, 150, 0)];
  expect(after(({ spread }) => spread(corners)).zoom).toBe(VIEW.zoom + 1);
});

test('a chosen pin moves clear of the card, and otherwise stays where it is', () => {
  const low = positionAt(VIEW, 0, 320);
  expect(
    offsetOf(
      after(({ reveal }) => reveal(low, 150)),
      low,
    ).y,
  ).toBeLessThan(VIEW.height / 2 - 150);

  const still = after(({ reveal }) => reveal(positionAt(VIEW, 30, 40), 150));
  expect(metresBetween(still.centre, TOWN_CENTRE)).toBeLessThan(0.01);
});

test('a record that is out of view is brought to the middle, close up', () => {
  const far = spot(90_000, 0);
  const camera = after(({ reveal }) => reveal(far, 150), { ...VIEW, zoom: 12 });
  expect(metresBetween(camera.centre, far)).toBeLessThan(0.01);
  expect(camera.zoom).toBe(ZOOM.blocks);
});
