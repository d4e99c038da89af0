export function PostAuditScreen(): null {
  return null;
}
