import type { TaskRequest } from '@creator-planner/core/api/generation';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../../ui/Card.tsx';
import { Icon, type IconSource } from '../../../ui/Icon.tsx';
import { PlatformRow } from '../../../ui/PlatformRow.tsx';
import { useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

import type { ToolTask } from './defineTool.ts';

interface RequestCardProps {
  /** Read by screen readers, and displayed if there is no `subtitle`. */
  label: string;
  request: TaskRequest<ToolTask>;
  subtitle?: string;
  icon: IconSource;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

/** The topic and platform of a request. It switches between a tool's inputs and its result. */
export function RequestCard({
  label,
  request,
  subtitle = label,
  icon,
  isLoading = false,
  onPress,
}: RequestCardProps): ReactNode {
  const colors = useColors();
  const { topic } = request.inputs;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={topic}
      disabled={isLoading}
      onPress={onPress}
    >
      <Card variant="rows">
        <PlatformRow platform={request.platform} title={topic} subtitle={subtitle}>
          {isLoading ? <ActivityIndicator color={colors.text} /> : <Icon source={icon} />}
        </PlatformRow>
      </Card>
    </Touchable>
  );
}
