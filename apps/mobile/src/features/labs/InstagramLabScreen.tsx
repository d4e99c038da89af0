export function InstagramLabScreen(): null {
  return null;
}
