export function VoiceScreen(): null {
  return null;
}
