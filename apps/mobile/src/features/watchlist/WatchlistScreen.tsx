export function WatchlistScreen(): null {
  return null;
}
