import { AccountProvider } from '@/components/shell/AccountProvider';
import { SignedInNavigator } from '@/components/shell/SignedInNavigator';

// Keeps the tabs below a screen that is opened by a deep link.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <AccountProvider>
      <SignedInNavigator />
    </AccountProvider>
  );
}
