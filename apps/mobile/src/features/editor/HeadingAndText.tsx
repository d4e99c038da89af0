import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { TextInputHandle } from '../../ui/TextInput.tsx';

import { DraftInput, type DraftInputProps } from './DraftInput.tsx';

interface HeadingAndTextProps {
  heading: DraftInputProps;
  text: DraftInputProps;
}

/** The two inputs of a slide or script section. The return key leads from one to the other. */
export function HeadingAndText({ heading, text }: HeadingAndTextProps): ReactNode {
  const textRef = useRef<TextInputHandle>(null);

  return (
    <>
      <DraftInput {...heading} variant="subheading" nextInputRef={textRef} style={styles.heading} />
      <DraftInput {...text} ref={textRef} style={styles.text} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 6 },
  text: { paddingTop: 2, paddingBottom: 16 },
});
