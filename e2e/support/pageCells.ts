import { expect, type Locator } from '@playwright/test';
import type { PagePoint } from '../../engine/layout/pagePositions';
import type { Colour, Ink } from '../../test/ink';
import { centreOf } from './finger';
import { BAND, type ReaderApp } from './readerApp';

const [LINES, CELLS] = [9, 42];

/** The centre of a cell, at the default settings on the default screen. Both are counted from 0. */
export const cellAt = (line: number, cell: number): PagePoint => ({ x: 339 - 36 * line, y: 53 + 18 * cell });

/** The colour of the paper in a cell: its commonest among some pixels along the cell's edges. */
export function paperAt(ink: Ink, line: number, cell: number): Colour {
  const { x, y } = cellAt(line, cell);
  const samples = [-9, 8].flatMap((dx) => [-6, -3, 0, 3, 5].map((dy) => ink.colourAt(x + dx, y + dy - BAND)));
  const count = (colour: Colour) => samples.filter((other) => `${other}` === `${colour}`).length;
  return samples.reduce((most, colour) => (count(colour) > count(most) ? colour : most));
}

/** Waits until just these cells are tinted. Each line's run is written `line:first-last`. */
export async function expectTinted(app: ReaderApp, runs: string[], lines = LINES): Promise<Ink> {
  return app.expectInk((ink) => {
    const found = Array.from({ length: lines }, (_, line) => {
      const tints = Array.from({ length: CELLS }, (__, cell) => paperAt(ink, line, cell));
      const marks = tints
        .map((colour) => (Math.max(...colour) - Math.min(...colour) > 20 ? 'x' : ' '))
        .join('');
      return [...marks.matchAll(/x+/g)].map((run) => `${line}:${run.index}-${run.index + run[0].length - 1}`);
    });
    expect(found.flat()).toEqual(runs);
  });
}

const handleOf = (app: ReaderApp, end: 'Start' | 'End'): Locator =>
  app.page.getByRole('slider', { name: `${end} of selection` });

export async function selectWordAt(app: ReaderApp, line: number, cell: number): Promise<void> {
  await app.finger.down(cellAt(line, cell));
  await expect(handleOf(app, 'End')).toBeVisible();
  await app.finger.up();
  await expect(app.button('Copy')).toBeVisible();
}

/** Drags a handle by whole lines and cells, and leaves the finger down. */
export async function dragHandle(app: ReaderApp, end: 'Start' | 'End', lines: number, cells: number) {
  const { x, y } = await centreOf(handleOf(app, end));
  await app.finger.down({ x, y });
  await app.finger.moveTo({ x: x - 36 * lines, y: y + 18 * cells });
}
