import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useRecap, useTrailState } from '@/hooks/queries';
import { RecapCard } from './recap/RecapCard';
import { MostImprovedLink, RecapLink, TrailLink } from './TogetherLinks';
import { TrailCard } from './trail/TrailCard';

/** The Groups tab's cards. Without data a card is a plain link, and its screen explains why. */
export function TogetherCards({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('motivation');
  const trailState = useTrailState(group.id).data;
  const recap = useRecap(group.id).data;
  return (
    <Section title={t('together')} index={2}>
      {trailState && <TrailCard group={group} trail={trailState.trail} />}
      {recap && <RecapCard groupId={group.id} recap={recap} />}
      <MenuGroup>
        {!trailState && <TrailLink groupId={group.id} />}
        {!recap && <RecapLink groupId={group.id} />}
        <MostImprovedLink groupId={group.id} />
      </MenuGroup>
    </Section>
  );
}
