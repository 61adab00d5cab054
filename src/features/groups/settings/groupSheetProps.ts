import type { Group } from '@wayfellow/core/contracts/groups';

export interface GroupSheetProps {
  group: Group;
  onClose(): void;
}
