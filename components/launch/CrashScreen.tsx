import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useSession } from '@/context/session';
import { Backdrop } from './Backdrop';
import { KeptWork, LeaveButton } from './KeptWork';

/** When a crash comes `again`, Log out is offered too, as it clears the phone's copy of the records. */
export function CrashScreen({ again, onRecover }: { again?: boolean; onRecover(): void }) {
  const workspace = useStore(useSession().state, (state) => state.workspace);
  return (
    <Backdrop>
      <Text role="heading" variant="page">
        Something went wrong
      </Text>
      <Text colour="muted">
        Everything you saved is still here. A report of the fault goes to your organisation, with no client details in
        it.
      </Text>
      {workspace && <KeptWork workspace={workspace} />}
      <Button
        label={workspace ? 'Back to the map' : 'Try again'}
        onPress={onRecover}
        style={{ marginTop: SPACE.small }}
      />
      {again && workspace && (
        <>
          <Text variant="secondary" centred selectable>
            If it keeps happening, log out and sign in again while you have a connection, or write to{' '}
            {workspace.account.getState().environment.supportContact}.
          </Text>
          <LeaveButton />
        </>
      )}
    </Backdrop>
  );
}
