import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Heading, HeroCard, Icon, Notice, Text } from '@/components/ui';
import { useProfile, useServices } from '@/lib/account/context';
import { PlanPicker } from './PlanPicker';

const BENEFITS = ['Every topic of every subject', 'Download it all and study offline', 'No ads'];

export function PaywallScreen({ lockedTitle }: { lockedTitle?: string }) {
  const { billing } = useServices();
  const { isPro } = useProfile();
  return (
    <Screen title="Plinth Pro">
      <ScreenScroll>
        <HeroCard>
          <Heading variant="title" color="onHero">
            {lockedTitle ? `“${lockedTitle}” is part of Pro` : 'The whole degree in your pocket'}
          </Heading>
          <View className="gap-2">
            {BENEFITS.map((benefit) => (
              <View key={benefit} className="flex-row items-center gap-2.5">
                <Icon icon={Check} color="onHeroMuted" size={18} />
                <Text color="onHero" className="flex-1">
                  {benefit}
                </Text>
              </View>
            ))}
          </View>
        </HeroCard>
        {isPro && <Notice tone="success" message="Pro is active on this account." />}
        {isPro && (
          <Button
            variant="secondary"
            label="Offline settings"
            onPress={() => router.dismissTo('/settings/offline')}
          />
        )}
        {!isPro && billing && <PlanPicker billing={billing} />}
        {!isPro && !billing && (
          <Notice message="Purchases are not available yet. The sample topics of every subject stay free." />
        )}
      </ScreenScroll>
    </Screen>
  );
}
