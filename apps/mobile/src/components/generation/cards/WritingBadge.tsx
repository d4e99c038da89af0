import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Badge } from '../../../ui/Badge.tsx';

export function WritingBadge(): ReactNode {
  return <Badge label="Writing" tint="accent" icon={Sparkles} />;
}
