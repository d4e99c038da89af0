export function LibraryItemEditorScreen(): null {
  return null;
}
