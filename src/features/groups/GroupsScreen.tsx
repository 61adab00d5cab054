import type { ReactElement } from 'react';
import { TabPage } from '@/components/TabPage';

export function GroupsScreen(): ReactElement {
  return (
    <TabPage overline="" title="Groups">
      {null}
    </TabPage>
  );
}
