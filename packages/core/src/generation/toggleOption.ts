/** Adds `option` to `selection` or removes it. The result is in the order of `options`. */
export function toggleOption<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  option: Option,
): Option[] {
  if (selection.includes(option)) return selection.filter((selected) => selected !== option);
  return options.filter((candidate) => candidate === option || selection.includes(candidate));
}
