export function PostBuilderScreen(): null {
  return null;
}
