import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { List } from '@/components/ui/List';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { DAY } from '@/domain/local-time';
import { addClient, clientNamed } from '@/tests/support/records';
import { openApp } from './support/open-app';

test('My Activities pages the user’s own work, newest first, and a tap opens the record on its tab', async () => {
  const region = bareRegion(RIVER_COUNTY);
  addClient(region, 'rosa', { by: 'priya' });
  for (const days of range(1, 40))
    region.create('clients', `met-${days}`, clientNamed(`Met ${days}`), 'sam', Date.now() - days * DAY);
  const socks = { clientId: 'rosa', serviceType: 'Socks', quantity: 1, date: '2026-05-24', notes: '' };
  region.create('services', 'socks', socks, 'sam', Date.now());
  await openApp({ at: 'activities', region });

  const list = () => screen.UNSAFE_getByType(List).props;
  expect(list().items).toHaveLength(30);
  await act(async () => list().onEndReached());
  expect(list().items).toHaveLength(40);

  const [newest, next] = screen.getAllByRole('button', { name: /logged service|created client/ });
  expect(newest).toHaveTextContent(/Rosa/);
  expect(next).toHaveTextContent(/Met 1\D/);
  fireEvent.press(newest);
  expect(await screen.findByRole('tab', { name: 'Services' })).toBeSelected();
});
