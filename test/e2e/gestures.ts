import type { Locator, Page } from '@playwright/test';

export const ORIENTATIONS = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

interface Point {
  x: number;
  y: number;
}

/** Returns the point at `yFraction` of the element's height, once the element is stable. */
export async function getPoint(locator: Locator, yFraction = 0.5): Promise<Point> {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height * yFraction };
}

/** Presses `source` and moves to `target` a frame at a time, without releasing. */
export async function holdAndMove(source: Locator, target: Point): Promise<void> {
  const page = source.page();
  const start = await getPoint(source);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  const stepCount = 16;
  for (let step = 1; step <= stepCount; step += 1) {
    const progress = step / stepCount;
    await page.mouse.move(
      start.x + (target.x - start.x) * progress,
      start.y + (target.y - start.y) * progress,
    );
    await waitForFrames(page);
  }
}

export async function dragTo(source: Locator, target: Point): Promise<void> {
  await holdAndMove(source, target);
  await source.page().mouse.up();
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: 900 });
}

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
