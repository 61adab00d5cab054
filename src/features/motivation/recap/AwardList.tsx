import type { Recap } from '@wayfellow/core/contracts/motivation';
import type { ReactElement } from 'react';
import { AwardRow } from '@/components/AwardRow';
import { listRecapAwards } from './listRecapAwards';

export function AwardList({ awards }: Pick<Recap, 'awards'>): ReactElement[] {
  return listRecapAwards(awards).map((award) => <AwardRow key={award.title} {...award} />);
}
