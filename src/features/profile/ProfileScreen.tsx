import type { ReactElement } from 'react';
import { TabPage } from '@/components/TabPage';

export function ProfileScreen(): ReactElement {
  return (
    <TabPage overline="" title="Profile">
      {null}
    </TabPage>
  );
}
