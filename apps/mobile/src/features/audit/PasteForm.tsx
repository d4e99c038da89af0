import { describePasteBlocker } from '@creator-planner/core/audit/describeAuditBlocker';
import { splitPastedText } from '@creator-planner/core/audit/splitPastedText';
import { MAX_POST_LENGTHS } from '@creator-planner/core/drafts/postLength';
import type { Platform } from '@creator-planner/core/platforms';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GenerationNotice } from '../../components/generation/GenerationNotice.tsx';
import { PlatformPicker } from '../../components/PlatformPicker.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import { useGenerationBlocker } from '../../data/generation/useGenerationBlocker.ts';
import { useDefaultPlatform } from '../../data/useDefaultPlatform.ts';
import { useLocalSelector, useLocalValue } from '../../data/useLocalValue.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { TextField } from '../../ui/TextField.tsx';

export const PASTED_TEXT: LocalValue<string> = { key: 'audit/pastedText', defaultValue: '' };
const PASTED_PLATFORM: LocalValue<Platform | null> = {
  key: 'audit/pastedPlatform',
  defaultValue: null,
};

function usePastedPlatform(): Platform {
  const defaultPlatform = useDefaultPlatform();
  return useLocalValue(PASTED_PLATFORM) ?? defaultPlatform;
}

function PastedTextField({ platform }: { platform: Platform }): ReactNode {
  const { localStore } = useAccount();
  const text = useLocalValue(PASTED_TEXT);

  return (
    <TextField
      label="Your post"
      placeholder="Paste or type it here, hook first"
      multiline
      autoCapitalize="sentences"
      lengthLimit={MAX_POST_LENGTHS[platform]}
      value={text}
      onChangeText={(value) => localStore.setValue(PASTED_TEXT, value)}
      style={styles.input}
    />
  );
}

export function PasteFields(): ReactNode {
  const { localStore } = useAccount();
  const platform = usePastedPlatform();

  return (
    <>
      <PastedTextField platform={platform} />
      <Section title="Platform">
        <PlatformPicker
          value={platform}
          onChange={(value) => localStore.setValue(PASTED_PLATFORM, value)}
        />
      </Section>
    </>
  );
}

export function PasteFooter({ onSaved }: { onSaved: (draftId: string) => void }): ReactNode {
  const account = useAccount();
  const platform = usePastedPlatform();
  const textBlocker = useLocalSelector(PASTED_TEXT, describePasteBlocker);
  const blocker = useGenerationBlocker();

  function saveAsDraft(): void {
    const text = account.localStore.getValue(PASTED_TEXT);
    const draftId = createDraft(account, { platform, ...splitPastedText(text) });
    account.localStore.setValue(PASTED_TEXT, '');
    onSaved(draftId);
  }

  return (
    <>
      {blocker ? (
        <GenerationNotice
          generation={{ isRunning: false, blocker, failure: null }}
          onRetry={saveAsDraft}
        />
      ) : (
        <Note text={textBlocker ?? 'Auditing also saves it as a draft.'} />
      )}
      <Button
        label="Audit"
        icon={Gauge}
        disabled={blocker !== null || textBlocker !== null}
        onPress={saveAsDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 200 },
});
