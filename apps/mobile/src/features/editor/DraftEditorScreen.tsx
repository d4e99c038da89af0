export function DraftEditorScreen(): null {
  return null;
}
