import { setTimeout } from 'node:timers/promises';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<ScreenPoint> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Chromium takes a finger that lifts sooner after a move for a fling, and swallows the tap that follows. */
const REST_MS = 120;

/** One finger on the screen. Playwright itself can only tap, so holding and dragging go through Chromium. */
export class Finger {
  private session: Promise<CDPSession> | undefined;
  private at: ScreenPoint = { x: 0, y: 0 };

  constructor(private readonly page: Page) {}

  async down(point: ScreenPoint): Promise<void> {
    // The app ignores a touch that could be the second half of a double tap.
    await expect(this.page.getByTestId('double-tap-cover')).toHaveCount(0);
    await this.send('touchStart', [(this.at = point)]);
  }

  async moveTo({ x, y }: ScreenPoint, steps = 10): Promise<void> {
    const from = this.at;
    for (let step = 1; step <= steps; step++) {
      this.at = { x: from.x + ((x - from.x) * step) / steps, y: from.y + ((y - from.y) * step) / steps };
      await this.send('touchMove', [this.at]);
    }
    await setTimeout(REST_MS);
  }

  async up(): Promise<void> {
    await this.send('touchEnd', []);
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: ScreenPoint[],
  ): Promise<void> {
    this.session ??= this.page.context().newCDPSession(this.page);
    await (await this.session).send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
