import type { Pathology } from '@plinth/domain/content/library';
import { Badge, Notice } from '@/components/ui';

const REFERRALS = {
  emergency: { tone: 'danger', label: 'Emergency', advice: 'needs hospital today' },
  urgent: {
    tone: 'warning',
    label: 'Urgent',
    advice: 'needs prompt medical review, sometimes the same day',
  },
  routine: { tone: 'info', label: 'Routine referral', advice: 'should also be seen by a doctor' },
} as const;

type ReferralProps = Pick<Pathology, 'referral'>;

/** Marks only the referrals that cannot wait. */
export function ReferralBadge({ referral }: ReferralProps) {
  if (!referral || referral === 'routine') return null;
  const { tone, label } = REFERRALS[referral];
  return <Badge tone={tone} label={label} />;
}

export function ReferralNotice({ referral }: ReferralProps) {
  if (!referral) return null;
  const { tone, label, advice } = REFERRALS[referral];
  return <Notice tone={tone} message={`${label}: a suspected new case ${advice}.`} />;
}
