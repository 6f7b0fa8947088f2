import { LOGINS } from '@/dev/logins';
import { button, fillSignIn, shown } from '@/tests/support/browser';
import type { Tour } from '@/tests/support/tours';

export const tour: Tour = {
  name: 'sign-in',
  async walk({ phone, see }) {
    const page = await phone(null);
    await button(page, 'Sign in').waitFor();
    await see(page, 'empty');

    await button(page, /^Environment/).click();
    await shown(page, 'River County').waitFor();
    await see(page, 'environments');
    await button(page, 'Close').click();

    await fillSignIn(page, LOGINS.worker, 'not the one');
    await shown(page, 'Wrong email or password').waitFor();
    await see(page, 'refused');

    await button(page, 'Forgot password?').click();
    await see(page, 'reset');
  },
};
