export function ScriptEditorScreen(): null {
  return null;
}
