export function FillWeekScreen(): null {
  return null;
}
