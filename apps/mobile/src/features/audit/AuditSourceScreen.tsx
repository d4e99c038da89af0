export function AuditSourceScreen(): null {
  return null;
}
