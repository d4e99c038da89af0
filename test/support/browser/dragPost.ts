export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the Planner's card with the given title, and holds until its drag preview appears. */
export async function startDrag(page, title) {
  const titles = page.getByText(title, { exact: true }).filter({ visible: true });
  await titles.hover();
  await page.mouse.down();
  await titles.nth(1).waitFor();
}

/** `dateText` has the form "Friday 15 January". */
export async function movePointerToDay(page, dateText) {
  const { x, y } = await getCenter(page.getByRole('button', { name: `Add a post on ${dateText}` }));
  await page.mouse.move(x, y, { steps: 8 });
}
