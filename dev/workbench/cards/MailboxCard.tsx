import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { space } from '@/theme';
import type { DevStatus } from '../../devRoutes';
import { findSignInCode } from '../../signInCode';
import { ControlCard } from '../ControlCard';

function MailRow({ mail }: { mail: DevStatus['mails'][number] }): ReactElement {
  const code = findSignInCode(mail.text);
  return (
    <Row gap={space.x2}>
      <Column fills>
        <AppText variant="smallStrong" numberOfLines={1}>
          {mail.to}
        </AppText>
        <AppText variant="note" tone="textMuted">
          {mail.subject}
        </AppText>
      </Column>
      {code !== undefined && (
        <Button
          label={code}
          accessibilityLabel={`Copy code ${code}`}
          icon="copy-outline"
          variant="tinted"
          isCompact
          onPress={() => setStringAsync(code)}
        />
      )}
    </Row>
  );
}

export function MailboxCard({ mails }: Pick<DevStatus, 'mails'>): ReactElement {
  return (
    <ControlCard icon="mail" title="Mailbox" hint="Sign-in codes for any address arrive here.">
      {mails.map((mail, index) => (
        <MailRow key={index} mail={mail} />
      ))}
    </ControlCard>
  );
}
