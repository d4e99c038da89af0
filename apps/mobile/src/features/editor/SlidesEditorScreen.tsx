export function SlidesEditorScreen(): null {
  return null;
}
