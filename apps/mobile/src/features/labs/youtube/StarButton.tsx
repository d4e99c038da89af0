import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { IconButton } from '../../../ui/IconButton.tsx';

interface StarButtonProps {
  /** Names the title or thumbnail for screen readers. */
  itemText: string;
  isStarred: boolean;
  onPress: () => void;
}

export function StarButton({ itemText, isStarred, onPress }: StarButtonProps): ReactNode {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isStarred}
      label={`Star ${itemText}`}
      icon={Star}
      variant="plain"
      color={isStarred ? 'primary' : 'textSecondary'}
      fill={isStarred ? 'accent' : undefined}
      onPress={onPress}
    />
  );
}
