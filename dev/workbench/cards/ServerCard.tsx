import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { FIXED_SESSION, MODERATOR_EMAIL } from '../../demo/people';
import { devRoutes } from '../../devRoutes';
import { devApi } from '../../phone/devApi';
import { apiUrlState } from '../../phone/deviceState';
import { ActionButtons, type PanelAction } from '../ActionButtons';
import { ControlCard } from '../ControlCard';
import { applyDevStatus } from '../devStatus';
import { readSessionToken, useSignedInUser } from '../phoneControl';

async function expireInvites(userId: string): Promise<string> {
  const { expiredCodes } = await devApi.call(devRoutes.expireInvites, { body: { userId } });
  if (expiredCodes.length === 0) throw new Error('This person is in no group.');
  return `Expired: ${expiredCodes.join(', ')}`;
}

async function copyToken(): Promise<string> {
  await setStringAsync(await readSessionToken());
  return "Copied this person's bearer token.";
}

async function openConsole(): Promise<string> {
  window.open(`${apiUrlState.get()}/console`, '_blank', 'noopener');
  return `Sign in as ${MODERATOR_EMAIL}. The code arrives in the mailbox.`;
}

async function resetDemo(): Promise<string> {
  if (!window.confirm('Erase all dev data and rebuild the demo?')) return 'Nothing was erased.';
  await applyDevStatus(await devApi.call(devRoutes.resetDemo));
  return 'The demo data and the clock are reset.';
}

export function ServerCard(): ReactElement {
  const user = useSignedInUser();
  const userActions: PanelAction[] = user
    ? [
        { label: 'Expire the invite', run: () => expireInvites(user.id) },
        { label: 'Copy the token', run: copyToken },
      ]
    : [];
  const hintLines = [
    `API: ${apiUrlState.get()}`,
    `Moderator: ${MODERATOR_EMAIL}`,
    `Fixed token of ${FIXED_SESSION.person.displayName}: ${FIXED_SESSION.token}`,
  ];
  return (
    <ControlCard icon="server" title="Server" hint={hintLines.join('\n')}>
      <ActionButtons
        actions={[
          ...userActions,
          { label: 'Open the console', run: openConsole },
          { label: 'Reset the demo', run: resetDemo },
        ]}
      />
    </ControlCard>
  );
}
