import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { createQueryClient } from '@/lib/api/query-client';
import { useStackOptions } from '@/lib/hooks/use-stack-options';

export default function SignedOutLayout() {
  const [queryClient] = useState(createQueryClient);
  const stackOptions = useStackOptions();
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="sign-in" />
      </Stack>
    </QueryClientProvider>
  );
}
