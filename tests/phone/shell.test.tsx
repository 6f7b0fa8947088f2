import { fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/app/Root';
import { LOGINS, PASSWORD } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { Refusal } from '@/domain/refusal';
import { openApp, quietSession } from './support/open-app';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('sign-in names each missing field, then shows why the server refused', async () => {
  const session = await quietSession();
  session.signIn = jest.fn().mockRejectedValue(new Refusal('auth/invalid-credential', 'Wrong email or password'));
  render(<Root session={session} />);

  await press('Sign in');
  for (const error of ['Choose your environment', 'Enter your email', 'Enter your password']) {
    expect(await screen.findByText(error)).toBeOnTheScreen();
  }

  await press(/^Environment/);
  await press(/River County/);
  fireEvent.changeText(screen.getByLabelText('Email'), LOGINS.worker.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
  expect(session.signIn).toHaveBeenCalledWith(RIVER_COUNTY, LOGINS.worker.email, PASSWORD);
});

test('a coordinator sees the number of open requests on the Dashboard tab', async () => {
  await openApp({ at: 'activities', login: LOGINS.coordinator });
  expect(screen.getByRole('tab', { name: 'Dashboard, 4 waiting' })).toBeOnTheScreen();
});

test('offline, a screen says how old its data is', async () => {
  const { setOnline } = await openApp({ at: 'activities' });
  expect(screen.getByRole('tab', { name: 'My Activities' })).toBeSelected();
  await setOnline(false);
  expect(screen.getByText(/^Offline · as of \d\d:\d\d$/)).toBeOnTheScreen();
});
