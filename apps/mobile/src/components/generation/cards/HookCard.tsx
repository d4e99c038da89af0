import type { PostParts } from '@creator-planner/core/generation/partialPost';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '../../../ui/CheckCircle.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { sizes, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

import { type FieldsCardProps, OutputCard } from './OutputCard.tsx';
import { useOutputField } from './outputSource.ts';
import { OutputText } from './OutputText.tsx';

/** Lists the hooks. Edit, Copy and Save apply to the selected one. */
export function HookCard({ source, revision }: FieldsCardProps<PostParts>): ReactNode {
  const hooks = useOutputField(source, 'hooks');
  const hookIndex = useOutputField(source, 'hookIndex');
  const selectedHook = hooks[hookIndex];
  const isWriting = source.activeField === 'hooks';

  const editor = selectedHook !== undefined && (
    <TextField
      label="Your hook"
      isLabelHidden
      value={selectedHook}
      onChangeText={(text) => source.editOutput({ hooks: hooks.with(hookIndex, text) })}
      multiline
      autoFocus
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );

  return (
    <OutputCard
      name="Hook"
      detail="pick one"
      source={source}
      text={selectedHook?.trim() ?? ''}
      libraryKind="hook"
      isEmpty={hooks.length === 0}
      isWriting={isWriting}
      editor={editor}
      revision={revision}
    >
      <View role="radiogroup" style={styles.options}>
        {hooks.map((hook, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === hookIndex}
            onPress={() => source.updateSelection({ hookIndex: index })}
            style={styles.option}
          >
            <CheckCircle isChecked={index === hookIndex} />
            <OutputText
              text={hook}
              variant={index === hookIndex ? 'bodyStrong' : 'body'}
              isWriting={isWriting && index === hooks.length - 1}
            />
          </Touchable>
        ))}
      </View>
    </OutputCard>
  );
}

const styles = StyleSheet.create({
  options: { marginVertical: -6 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
});
