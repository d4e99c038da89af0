import type { Audit } from '@creator-planner/core/records/audit';
import { formatAge } from '@creator-planner/core/time/dateText';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { useNow } from '../../data/useNow.ts';
import { Banner } from '../../ui/Banner.tsx';

interface EarlierAuditBannerProps {
  audit: Audit;
  onShowLatest: () => void;
}

export function EarlierAuditBanner({ audit, onShowLatest }: EarlierAuditBannerProps): ReactNode {
  const now = useNow();

  return (
    <Banner
      icon={Clock}
      tint="neutral"
      title="Earlier audit"
      message={formatAge(audit.createdAt, now)}
      action={{ label: 'Show latest', onPress: onShowLatest }}
    />
  );
}
