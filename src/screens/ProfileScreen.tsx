import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Section } from '@/components/Section';
import { TabPage } from '@/components/TabPage';
import { GoalLink, GoalMenu } from '@/features/goals/GoalLinks';
import { HealthSettingsMenu } from '@/features/health/HealthSettingsMenu';
import { BadgesSection } from '@/features/motivation/BadgesSection';
import { RecordsSection } from '@/features/motivation/RecordsSection';
import { NoticeSettings } from '@/features/notices/NoticeSettings';
import { AboutMenu } from '@/features/profile/AboutMenu';
import { AccountMenu } from '@/features/profile/AccountMenu';
import { IdentityCard } from '@/features/profile/IdentityCard';
import { Preferences } from '@/features/profile/Preferences';
import { useGoalStatus } from '@/hooks/queries';
import { useLiveSessionState } from '@/hooks/useLiveSession';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const hasLiveSession = useLiveSessionState((state) => state.session !== null);
  const goalStatus = useGoalStatus();
  return (
    <TabPage overline={t('overline')} title={t('common:tabs.profile')}>
      <IdentityCard />
      <GoalMenu status={goalStatus}>
        <GoalLink status={goalStatus} />
      </GoalMenu>
      <RecordsSection />
      <BadgesSection />
      <Section title={t('preferences.title')} index={2}>
        <Preferences />
      </Section>
      <NoticeSettings />
      <Section title={t('data.title')} index={3}>
        <HealthSettingsMenu />
        <MenuGroup>
          <MenuLink
            icon="scale"
            tone="private"
            label={t('data.weight')}
            detail={t('data.weightDetail')}
            onPress={() => router.navigate('/my-weight')}
          />
          <MenuLink
            icon="lock-closed"
            tone="private"
            label={t('data.journeys')}
            detail={t('data.journeysDetail')}
            onPress={() => router.navigate('/journeys')}
          />
          <MenuLink
            icon="ban"
            label={t('data.blocked')}
            onPress={() => router.navigate('/blocked')}
          />
          <MenuLink
            icon="download"
            tone="distance"
            label={t('data.export')}
            onPress={() => router.navigate('/export')}
          />
        </MenuGroup>
      </Section>
      <Section title={t('about.title')} index={4}>
        <AboutMenu />
      </Section>
      <Section title={t('account.title')} index={5}>
        <AccountMenu hasLiveSession={hasLiveSession} />
      </Section>
    </TabPage>
  );
}
