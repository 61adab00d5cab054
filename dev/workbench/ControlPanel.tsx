import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Column, Row } from '@/components/Flex';
import { space } from '@/theme';
import type { DevStatus } from '../devRoutes';
import { ClockCard } from './cards/ClockCard';
import { LoginsCard } from './cards/LoginsCard';
import { MailboxCard } from './cards/MailboxCard';
import { PhoneCard } from './cards/PhoneCard';
import { ServerCard } from './cards/ServerCard';
import { WalksCard } from './cards/WalksCard';
import { ControlCard } from './ControlCard';
import { LiveWalkControls } from './liveSession/LiveWalkControls';
import { NoticeTray } from './NoticeTray';

export function ControlPanel({ status }: { status: DevStatus }): ReactElement {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <Row gap={space.x3}>
        <BrandMark size={44} />
        <Column fills>
          <AppText variant="heading" role="heading">
            Wayfellow workbench
          </AppText>
          <AppText variant="note" tone="textMuted">
            Each browser tab is a phone of its own. Open a second tab to be a second person.
          </AppText>
        </Column>
      </Row>
      <Row align="flex-start" gap={space.x4} wraps>
        <Column style={styles.column}>
          <LoginsCard />
          <MailboxCard mails={status.mails} />
          <WalksCard />
          <ControlCard icon="navigate" title="Live session">
            <LiveWalkControls />
          </ControlCard>
        </Column>
        <Column style={styles.column}>
          <PhoneCard />
          <ClockCard />
          <ServerCard />
          <ControlCard icon="notifications" title="Notices">
            <NoticeTray />
          </ControlCard>
        </Column>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, maxWidth: 860 },
  content: { padding: space.x6, gap: space.x4 },
  column: { flexGrow: 1, flexBasis: 330, gap: space.x4 },
});
