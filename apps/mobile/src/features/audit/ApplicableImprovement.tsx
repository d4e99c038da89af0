import type { ImprovementEdit } from '@creator-planner/core/audit/improvementEdit';
import { AUDIT_AREA_NAMES } from '@creator-planner/core/audit/scoreText';
import { getFieldName } from '@creator-planner/core/drafts/textAddress';
import type { Platform } from '@creator-planner/core/platforms';
import type { AuditArea } from '@creator-planner/core/records/audit';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';

import { ImprovementCard, Passage } from './ImprovementCard.tsx';
import { type ImprovementTarget, useImprovement } from './useImprovement.ts';

const BLOCKED_MESSAGES = {
  passageChanged: 'This passage has changed since the audit.',
  replacesBody: 'This would replace all your text, so work it in yourself.',
};

/** Names the area, and the edited field unless the area already does. */
function describeEdit(area: AuditArea, edit: ImprovementEdit, platform: Platform): string {
  if (edit.address.field === area) return AUDIT_AREA_NAMES[area];

  const fieldName = getFieldName(edit.address, platform);
  const location = edit.removedText === '' ? `Adds to ${fieldName.toLowerCase()}` : fieldName;
  return `${AUDIT_AREA_NAMES[area]} · ${location}`;
}

/** An improvement of a finished audit, with Apply or Undo. */
export function ApplicableImprovement(target: ImprovementTarget): ReactNode {
  const { state, applyImprovement, undoImprovement } = useImprovement(target);
  const { area, text, suggestedEdit } = target.improvement;
  const buttonProps = { size: 'small', accessibilityHint: text } as const;

  switch (state.status) {
    case 'available':
      return (
        <ImprovementCard
          caption={describeEdit(area, state.edit, target.draft.platform)}
          title={text}
          button={<Button label="Apply" onPress={applyImprovement} {...buttonProps} />}
        >
          <Passage kind="removed" text={state.edit.removedText} />
          <Passage kind="inserted" text={state.edit.insertedText} />
        </ImprovementCard>
      );

    case 'applied':
      return (
        <ImprovementCard
          caption={`${AUDIT_AREA_NAMES[area]} · Applied`}
          title={text}
          button={
            state.undoChanges && (
              <Button
                label="Undo"
                icon={Undo2}
                variant="secondary"
                onPress={undoImprovement}
                {...buttonProps}
              />
            )
          }
        />
      );

    case 'blocked':
      return (
        <ImprovementCard
          caption={AUDIT_AREA_NAMES[area]}
          title={text}
          button={<Button label="Apply" disabled {...buttonProps} />}
        >
          <Passage kind="inserted" text={suggestedEdit} />
          <Note icon={Info} text={BLOCKED_MESSAGES[state.reason]} />
        </ImprovementCard>
      );
  }
}
