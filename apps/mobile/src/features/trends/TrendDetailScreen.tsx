export function TrendDetailScreen(): null {
  return null;
}
