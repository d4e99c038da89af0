export function CarouselExportScreen(): null {
  return null;
}
