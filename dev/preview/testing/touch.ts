import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

export interface Touch {
  moveBy(deltaX: number, deltaY: number): Promise<void>;
  release(): Promise<void>;
}

/** Puts a finger on the centre of locator. Playwright's own touchscreen can only tap. */
export async function startTouch(locator: Locator): Promise<Touch> {
  const page = locator.page();
  // A trial tap waits until the element is visible and has stopped moving.
  await locator.tap({ trial: true });
  const box = (await locator.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
  });

  return {
    async moveBy(deltaX, deltaY) {
      for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [point],
        });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    },
  };
}
