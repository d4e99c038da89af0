import type { IdeaStage } from '@creator-planner/core/records/idea';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState.tsx';

interface EmptyStageProps {
  stage: IdeaStage;
  onSelectStage: (stage: IdeaStage) => void;
}

export function EmptyStage({ stage, onSelectStage }: EmptyStageProps): ReactNode {
  switch (stage) {
    case 'raw':
      return (
        <EmptyState
          icon={Lightbulb}
          title="Catch it before it’s gone"
          message="Half a thought is enough. Jot it down below and shape it later."
        />
      );
    case 'structured':
      return (
        <EmptyState
          icon={ListOrdered}
          title="No outlines yet"
          message="Structure a raw idea to get a title, an angle and an outline."
          action={{ label: 'See raw ideas', onPress: () => onSelectStage('raw') }}
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon={CircleCheck}
          title="Nothing ready yet"
          message="An idea lands here once you make its draft."
          action={{ label: 'See structured ideas', onPress: () => onSelectStage('structured') }}
        />
      );
  }
}
