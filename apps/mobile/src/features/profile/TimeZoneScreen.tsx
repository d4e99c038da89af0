export function TimeZoneScreen(): null {
  return null;
}
