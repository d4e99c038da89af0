export function YouTubeLabScreen(): null {
  return null;
}
