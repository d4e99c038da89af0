export function IdeaEditorScreen(): null {
  return null;
}
