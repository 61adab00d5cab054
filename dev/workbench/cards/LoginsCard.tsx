import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ErrorCallout } from '@/components/Callout';
import { Row } from '@/components/Flex';
import { Tappable } from '@/components/Tappable';
import { radii, space, usePalette } from '@/theme';
import { NEW_OWNER, NEWCOMERS, WALKERS } from '../../demo/people';
import { devRoutes } from '../../devRoutes';
import { devApi } from '../../phone/devApi';
import { ControlCard } from '../ControlCard';
import { replacePhone, useSignedInUser } from '../phoneControl';

interface TestLogin {
  displayName: string;
  detail: string;
  /** Undefined for a phone on which nobody has signed in. */
  email?: string;
}

const TEST_LOGINS: TestLogin[] = [
  { ...WALKERS.ana, detail: 'Owner, with history' },
  { ...WALKERS.ben, detail: 'Member, with history' },
  { ...WALKERS.chloe, detail: 'Member, with history' },
  { ...NEW_OWNER, detail: 'Owner of a new group' },
  { ...NEWCOMERS.sam, detail: 'Adult with no data' },
  { ...NEWCOMERS.robin, detail: 'Adult with no data' },
  { displayName: 'Fresh install', detail: 'Use any address' },
];

async function switchLogin({ email }: TestLogin): Promise<void> {
  if (email === undefined) return replacePhone();
  const session = await devApi.call(devRoutes.createSession, { body: { email } });
  // With an empty health store, the app would tell a member with history that no steps arrive.
  const { records } = await devApi.call(devRoutes.listHealthRecords, {
    query: { userId: session.user.id },
  });
  await replacePhone(session, records);
}

export function LoginsCard(): ReactElement {
  const palette = usePalette();
  const user = useSignedInUser();
  const { mutate, isPending, error } = useMutation({
    mutationFn: switchLogin,
    networkMode: 'always',
  });
  return (
    <ControlCard
      icon="people"
      title="Test logins"
      hint={
        user ? `Signed in as ${user.authId}.` : 'Pick Ana to see a group with weeks of history.'
      }
    >
      <Row gap={space.x2} align="stretch" wraps>
        {TEST_LOGINS.map((login) => (
          <Tappable
            key={login.displayName}
            disabled={isPending}
            onPress={() => mutate(login)}
            style={[
              styles.login,
              { borderColor: login.email === user?.authId ? palette.accent : palette.border },
            ]}
          >
            <AppText variant="smallStrong">{login.displayName}</AppText>
            <AppText variant="note" tone="textMuted">
              {login.detail}
            </AppText>
          </Tappable>
        ))}
      </Row>
      <ErrorCallout error={error} />
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  login: {
    flexGrow: 1,
    flexBasis: '40%',
    borderWidth: 1.5,
    borderRadius: radii.field,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
});
