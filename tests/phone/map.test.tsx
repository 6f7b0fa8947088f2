import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { gps } from 'expo-location';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { MAP } from '@/constants/map';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { coordinates } from '@/domain/format';
import { addCamp, addClient, addIncident } from '@/tests/support/records';
import { become } from './support/app-state';
import { openApp } from './support/open-app';

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const map = (label = 'Street map') => screen.getByLabelText(label);
const at = ({ lat, lng }, more = {}) => ({ nativeEvent: { coordinate: { latitude: lat, longitude: lng }, ...more } });
const pause = (time) => act(() => delay(time));
const saved = ({ outbox }, count = 1) =>
  waitFor(() => expect(outbox.all()).toHaveLength(count)).then(() => outbox.all().at(-1));

function open(link = '') {
  const region = bareRegion(RIVER_COUNTY);
  addCamp(region, 'underpass', { ...spot(-150, -500), by: LOGINS.worker.id });
  addCamp(region, 'towpath', spot(150, 200));
  addIncident(region, 'collapse', spot(150, 200));
  addIncident(region, 'frostbite', spot(190, 200));
  addClient(region, 'rosa');
  return openApp({ at: link, region });
}

beforeEach(() => {
  gps.reset();
  jest.clearAllMocks();
});

describe('the map', () => {
  test('goes to the first fix, then lets the dot move alone, and its markers stop redrawing', async () => {
    gps.moveTo(spot(100, 0));
    await open();
    expect(map().props.provider).toBe(Platform.OS === 'android' ? 'google' : undefined);
    await act(async () => gps.moveTo(spot(250, 0)));
    expect(map().props.shownRegion.longitude).toBe(spot(100, 0).lng);
    expect(screen.getByLabelText('Your location').props.coordinate.longitude).toBe(spot(250, 0).lng);
    await press('Recentre');
    expect(map().props.shownRegion.longitude).toBe(spot(250, 0).lng);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Incidents' }));
    expect(screen.getByLabelText('Encampment: Towpath').props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByLabelText('Encampment: Towpath'), 'layout');
    await pause(2 * MAP.markerDrawing);
    expect(screen.getByLabelText('Encampment: Towpath').props.tracksViewChanges).toBe(false);
  });

  test.each(['before', 'after'])('shows only the preview when the map’s own tap fires %s a pin’s', async (order) => {
    await open();
    const pin = await button('Encampment: Underpass');
    const taps = [() => fireEvent.press(map(), at(spot(-150, -500))), () => fireEvent.press(pin)];
    for (const tap of order === 'before' ? taps : taps.reverse()) tap();
    await pause(3 * MAP.tapEcho.before);
    expect(screen.getByLabelText('Preview of Underpass')).toBeOnTheScreen();
    expect(screen.queryByText('New encampment here')).toBeNull();

    fireEvent(screen.getByLabelText('Preview of Underpass'), 'layout', { nativeEvent: { layout: { height: 400 } } });
    expect(map().props.shownRegion.latitude).toBeLessThan(TOWN_CENTRE.lat - 0.001);
  });

  test.each(['press', 'longPress'])('makes a camp where the ground had a %s', async (gesture) => {
    const { workspace } = await open();
    fireEvent(map(), gesture, at(spot(-200, 100)));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'North Bridge Camp');
    await press('Save encampment');
    expect((await saved(workspace)).fields).toEqual({
      name: 'North Bridge Camp',
      description: '',
      ...spot(-200, 100),
      accuracy: null,
    });
    expect(await button('Encampment: North Bridge Camp')).toBeOnTheScreen();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('spreads a cluster, and lists the records that share one spot', async () => {
    await open();
    await press('3 pins');
    expect(await button('Incident: Frostbite')).toBeOnTheScreen();
    await press('2 pins');
    expect(await button(/Collapse/)).toBeOnTheScreen();
    await press(/Towpath/);
    expect(await screen.findByLabelText('Preview of Towpath')).toBeOnTheScreen();
  });

  test('adds pins only after those that it holds, and in the order of their layers', async () => {
    gps.fix = null;
    await open();
    const markers = () => screen.UNSAFE_getAllByType('Marker');
    const toggle = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Clients' }));
    for (const change of [
      () => press('Encampment: Underpass'),
      toggle,
      toggle,
      () => act(async () => gps.moveTo(spot(9, 9))),
    ]) {
      const before = markers();
      await change();
      const isNew = markers().map((marker) => !before.includes(marker));
      const layers = markers().map(({ props }) => props.zIndex);
      expect({ isNew, layers }).toEqual({ isNew: [...isNew].sort(), layers: [...layers].sort() });
    }
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  test.each([
    ['another screen', () => press('List of places'), () => press('Back')],
    ['another app', () => become('background'), () => become('active')],
  ])('under %s, is taken down on Android, and comes back where the user left it', async (_, leave, comeBack) => {
    await open();
    const panned = { ...map().props.shownRegion, longitude: spot(150, 200).lng };
    await act(async () => screen.UNSAFE_getByType(MapView).instance.animateToRegion(panned));
    await leave();
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
    await comeBack();
    expect(await button('3 pins')).toBeOnTheScreen();
    expect(map().props.shownRegion.longitude).toBe(panned.longitude);
  });

  test('opens on the record that a link names, wherever the phone is', async () => {
    await open('?kind=encampments&id=underpass');
    expect(await screen.findByLabelText('Preview of Underpass')).toBeOnTheScreen();
    expect(map().props.shownRegion.latitude).toBe(spot(-150, -500).lat);
  });
});

describe('the position picker', () => {
  test('with location denied, saves nothing until the pin is placed', async () => {
    gps.granted = false;
    const { workspace } = await open();
    expect(await screen.findByText('Location off — positions must be placed manually')).toBeOnTheScreen();
    expect(map().props.shownRegion.latitude).toBe(RIVER_COUNTY.defaultCenter.lat);
    await press('New incident');
    await press('Fire');
    await press('Save incident');
    expect(await screen.findByText('Place the pin on the map')).toBeOnTheScreen();
    expect(workspace.outbox.all()).toEqual([]);

    fireEvent.press(map('Position: map'), at(spot(40, 40)));
    await screen.findByText(coordinates(spot(40, 40)));
    await press('Save incident');
    expect((await saved(workspace)).fields).toMatchObject({ name: 'Fire', ...spot(40, 40), accuracy: null });
  });

  test('warns of low accuracy, takes a sharper fix, and leaves a dragged pin alone', async () => {
    gps.moveTo({ ...spot(0, 0), accuracy: 400 });
    const { workspace } = await open('incident-form?typeId=fire');
    expect(await screen.findByText('Low accuracy')).toBeOnTheScreen();
    await act(async () => gps.moveTo({ ...spot(90, 0), accuracy: 150 }));
    expect(screen.getByText(coordinates(spot(90, 0)))).toBeOnTheScreen();
    expect(workspace.drafts.get('incidents/new')).toBeUndefined();

    await act(async () => fireEvent(screen.getByLabelText('Pin'), 'dragEnd', at(spot(20, 20))));
    await act(async () => gps.moveTo(spot(300, 0)));
    expect(screen.queryByText('Low accuracy')).toBeNull();
    await press('Save incident');
    expect((await saved(workspace)).fields).toMatchObject({ ...spot(20, 20), accuracy: null });
  });

  test('points out a draft’s pin that was left across town, and fetches it on request', async () => {
    const { workspace } = await open('incident-form?typeId=fire');
    await screen.findByText(coordinates(TOWN_CENTRE));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Description'), 'Smoke'));
    await press('Back');
    await act(async () => gps.moveTo(spot(3_000, 0)));
    await press('New incident');
    await press('Overdose');
    await press(/This draft’s pin is .* from you/);
    await screen.findByText(coordinates(spot(3_000, 0)));
    await press('Save incident');
    expect((await saved(workspace)).fields).toMatchObject({ description: 'Smoke', ...spot(3_000, 0) });
  });
});

describe('a detail screen', () => {
  test('lets the owner edit, and sends only what changed', async () => {
    const { workspace } = await open('encampment/underpass');
    await press('Edit encampment');
    fireEvent.changeText(await screen.findByLabelText('Description'), 'Six tents');
    await press('Save encampment');
    expect((await saved(workspace)).fields).toEqual({ description: 'Six tents' });
    expect(await screen.findByText('Six tents')).toBeOnTheScreen();
  });

  test('keeps a colleague out of the form', async () => {
    await open('encampment-form?id=towpath');
    expect(screen.getByText('This belongs to a colleague')).toBeOnTheScreen();
  });

  test('lets anyone report a camp cleared, and active again', async () => {
    await open('encampment/towpath');
    expect(screen.queryByLabelText('Edit encampment')).toBeNull();
    await press('Report cleared');
    await press('Yes, it is cleared');
    expect(await screen.findByText('Encampment · cleared')).toBeOnTheScreen();
    await press('Report active again');
    await press('Yes, it is active');
    expect(await screen.findByText('Encampment · active')).toBeOnTheScreen();
  });

  test('links a client to an incident, unlinks them and undoes that', async () => {
    const { workspace } = await open('incident/collapse');
    const linked = () => workspace.store.incidents.get('collapse').clientIds;
    await press('Link client');
    await press(/Rosa/);
    await press('Unlink Rosa');
    await saved(workspace, 2);
    expect(linked()).toEqual([]);
    await press('Undo');
    await saved(workspace, 3);
    expect(linked()).toEqual(['rosa']);
  });

  test('shows where a client was last seen, and offers that encounter’s chat', async () => {
    const { region } = await openApp({ at: 'client-detail/rosa' });
    expect(screen.getByText(coordinates(region.get('clients', 'rosa').lastSeen))).toBeOnTheScreen();
    expect(await button(/Flooding/)).toBeOnTheScreen();
    expect(await button('Chat')).toBeOnTheScreen();
  });
});
