export interface TrendTables {
  trends: { id: string };
}
