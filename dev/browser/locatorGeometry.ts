import type { Locator } from 'playwright-core';

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

/** The trial click waits until the element has stopped moving. */
export async function getCenter(locator: Locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}
