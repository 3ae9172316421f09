import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChoiceRow, ErrorNotice, Notice, QueryState, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { buyPlan, restorePurchase, type PurchaseOutcome } from '@/lib/account/purchases';
import type { Billing } from '@/lib/services/types';
import { showToast } from '@/lib/toast';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string> = {
  activated: 'Welcome to Plinth Pro',
  cancelled: 'Purchase cancelled. You have not been charged.',
  'not-found': 'This store account has no active subscription to restore.',
};

export function PlanPicker({ billing }: { billing: Billing }) {
  const account = useAccount();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const planId = chosenPlanId ?? plansQuery.data?.[0]?.id ?? '';

  const {
    mutate,
    data: outcome,
    error,
    isPending,
    variables: action,
  } = useMutation({
    mutationFn: (requestedAction: 'buy' | 'restore') =>
      requestedAction === 'buy'
        ? buyPlan(account, billing, planId)
        : restorePurchase(account, billing),
    onSuccess(result) {
      if (result === 'activated') showToast(OUTCOME_MESSAGES.activated);
    },
  });

  return (
    <QueryState query={plansQuery} className="">
      {(plans) => (
        <>
          <View role="radiogroup" aria-label="Plan" className="gap-2">
            {plans.map(({ id, title, price, period }) => (
              <ChoiceRow
                key={id}
                label={title}
                detail={`Billed every ${period}`}
                trailing={<Text variant="heading">{price}</Text>}
                isSelected={id === planId}
                onPress={() => setChosenPlanId(id)}
              />
            ))}
          </View>
          <Notice message={outcome && OUTCOME_MESSAGES[outcome]} />
          <ErrorNotice error={error} />
          <Button
            label="Buy Pro"
            isLoading={isPending && action === 'buy'}
            disabled={isPending}
            onPress={() => mutate('buy')}
          />
          <Button
            variant="plain"
            label="Restore purchase"
            isLoading={isPending && action === 'restore'}
            disabled={isPending}
            onPress={() => mutate('restore')}
          />
          <Text variant="small" color="muted" className="text-center">
            Renews until you cancel it in your store account.
          </Text>
        </>
      )}
    </QueryState>
  );
}
