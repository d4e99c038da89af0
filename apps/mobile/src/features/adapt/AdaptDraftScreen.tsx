export function AdaptDraftScreen(): null {
  return null;
}
