import type { ReactElement } from 'react';
import { TabPage } from '@/components/TabPage';

export function SeasonScreen(): ReactElement {
  return (
    <TabPage overline="" title="Season">
      {null}
    </TabPage>
  );
}
