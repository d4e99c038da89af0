import {
  createTextChanges,
  getDraftText,
  type TextAddress,
} from '@creator-planner/core/drafts/textAddress';
import { formatCount, formatNumber } from '@creator-planner/core/text/numberText';
import { MAX_FIELD_LENGTH } from '@creator-planner/core/text/storableText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { useRecordLock } from '../../data/useRecordLock.ts';
import { Banner } from '../../ui/Banner.tsx';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { TextInput, type TextInputHandle, type TextInputProps } from '../../ui/TextInput.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

import { useDraftValue } from './useDraftValue.ts';
import { useUpdateDraft } from './useUpdateDraft.ts';

export interface DraftInputProps extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  draftId: string;
  address: TextAddress;
  /** If set, the return key focuses that input instead of starting a new line. */
  nextInputRef?: RefObject<TextInputHandle | null>;
}

function StorageLimitBanner({ excessLength }: { excessLength: number }): ReactNode {
  const title = 'Too long to sync';
  const excessText = formatCount(excessLength, 'character');
  useAnnouncement(title);

  return (
    <Banner
      icon={CircleAlert}
      tint="danger"
      title={title}
      message={`${excessText} over the limit of ${formatNumber(MAX_FIELD_LENGTH)}. It’s safe on this phone.`}
      style={styles.banner}
    />
  );
}

/** An input bound to one text of a draft. Each keystroke is saved. */
export function DraftInput({
  draftId,
  address,
  nextInputRef,
  style,
  ...props
}: DraftInputProps): ReactNode {
  const text = useDraftValue(draftId, (draft) => getDraftText(draft, address)) ?? '';
  const updateDraft = useUpdateDraft(draftId);
  const lockHandlers = useRecordLock('drafts', draftId);
  const excessLength = text.length - MAX_FIELD_LENGTH;

  return (
    <>
      {excessLength > 0 && <StorageLimitBanner excessLength={excessLength} />}
      <TextInput
        multiline
        autoCapitalize="sentences"
        returnKeyType={nextInputRef ? 'next' : 'default'}
        submitBehavior={nextInputRef ? 'submit' : 'newline'}
        onSubmitEditing={() => nextInputRef?.current?.focus()}
        value={text}
        onChangeText={(value) => updateDraft((draft) => createTextChanges(draft, address, value))}
        style={[styles.input, getDirectionStyle(text), style]}
        {...lockHandlers}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingTop: 6, paddingBottom: spacing.md },
  banner: { marginVertical: spacing.sm },
});
