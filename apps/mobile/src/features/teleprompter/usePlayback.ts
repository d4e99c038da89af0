import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type PlaybackPhase = 'ready' | 'countdown' | 'playing' | 'paused' | 'finished';

export interface Playback {
  phase: PlaybackPhase;
  /** The position in the script, in the script's own seconds. It advances on the UI thread. */
  positionSeconds: SharedValue<number>;
  /** Starts the countdown, or pauses a countdown or a running script. */
  togglePlayback: () => void;
  endCountdown: () => void;
  restartScript: () => void;
}

// A longer gap between frames is a suspended app, during which the script must not advance.
const MAX_FRAME_DURATION_MS = 250;

function isRunning(phase: PlaybackPhase): boolean {
  return phase === 'countdown' || phase === 'playing';
}

export function usePlayback(totalSeconds: number, speed: number): Playback {
  const [phase, setPhase] = useState<PlaybackPhase>('ready');
  const positionSeconds = useSharedValue(0);

  const advancePosition = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameSeconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000;
      positionSeconds.set(Math.min(positionSeconds.get() + frameSeconds * speed, totalSeconds));
    },
    [positionSeconds, speed, totalSeconds],
  );
  const frameCallback = useFrameCallback(advancePosition, false);
  useEffect(() => frameCallback.setActive(phase === 'playing'), [frameCallback, phase]);

  const handleEndChange = useCallback((isAtEnd: boolean) => {
    if (isAtEnd) setPhase('finished');
    else setPhase((current) => (current === 'finished' ? 'paused' : current));
  }, []);
  useAnimatedReaction(
    () => positionSeconds.get() >= totalSeconds,
    (isAtEnd, wasAtEnd) => {
      if (isAtEnd !== wasAtEnd) scheduleOnRN(handleEndChange, isAtEnd);
    },
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setPhase((current) => (isRunning(current) ? 'paused' : current));
    });
    return () => subscription.remove();
  }, []);

  const endCountdown = useCallback(() => setPhase('playing'), []);

  function togglePlayback(): void {
    if (phase === 'finished') positionSeconds.set(0);
    setPhase(isRunning(phase) ? 'paused' : 'countdown');
  }

  function restartScript(): void {
    positionSeconds.set(0);
    setPhase('ready');
  }

  return { phase, positionSeconds, togglePlayback, endCountdown, restartScript };
}
