import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends the app behind others, or brings it back. */
export const become = (state: 'background' | 'active') =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of [...AppState.addEventListener.mock.calls]) if (event === 'change') listener(state);
  });
