import type { ReactElement } from 'react';
import { TabPage } from '@/components/TabPage';

export function ChallengesScreen(): ReactElement {
  return (
    <TabPage overline="" title="Challenges">
      {null}
    </TabPage>
  );
}
