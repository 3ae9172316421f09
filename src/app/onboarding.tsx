import { OnboardingScreen } from '@/components/profile/OnboardingScreen';
import { AccountProvider } from '@/components/shell/AccountProvider';

export default function OnboardingRoute() {
  return (
    <AccountProvider>
      <OnboardingScreen />
    </AccountProvider>
  );
}
