import assert from 'node:assert/strict';
import { AxeBuilder } from '@axe-core/playwright';

/** Waits for fonts, and for sheets and toasts to stop moving or fading. */
export async function settle(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const nextFrame = () => new Promise(requestAnimationFrame);
    const isMoving = (animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;
    // React Native's own animations show only as changing inline styles.
    const styles = () =>
      Array.from(document.querySelectorAll('[style]'), (node) => node.style.cssText).join();
    let before;
    do {
      before = styles();
      for (let frame = 0; frame < 3; frame += 1) await nextFrame();
    } while (before !== styles() || document.getAnimations().some(isMoving));
  });
}

/** Fails on any serious or critical fault that axe finds on the screen. */
export async function assertAccessible(page) {
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  assert.deepEqual(faults, []);
}

// Runs in the page.
function findClippedText() {
  const SLACK = 1;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  // Word by word, since the space at the end of a line may hang outside its box.
  const wordBoxesOf = (text) =>
    Array.from(text.data.matchAll(/\S+/g), ({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getBoundingClientRect();
    });

  function faultOf(text, { left, right, top, bottom, width }) {
    if (width === 0) return null;
    let checksSides = true;
    let checksHeight = true;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === 'inline' || style.display === 'contents') continue;
      // What can be scrolled into view is not lost.
      if (scrolls(style.overflowX)) checksSides = false;
      if (scrolls(style.overflowY)) checksHeight = false;
      const edges = box.getBoundingClientRect();
      if (checksSides && (left < edges.left - SLACK || right > edges.right + SLACK)) {
        return style.overflowX === 'visible' ? 'sticks out' : 'is cut at the side';
      }
      // A font's own box may be taller than its line by a few empty pixels.
      const margin = parseFloat(getComputedStyle(text.parentElement).fontSize) / 4;
      const tooTall = top < edges.top - margin || bottom > edges.bottom + margin;
      if (checksHeight && tooTall && style.overflowY !== 'visible') return 'is cut at the foot';
      if (style.position === 'fixed') break;
    }
    return null;
  }

  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.parentElement.closest('[aria-hidden="true"], svg')) continue;
    const fault = wordBoxesOf(text)
      .map((word) => faultOf(text, word))
      .find(Boolean);
    if (fault) faults.push({ text: text.data.trim(), fault });
  }
  return faults;
}

/** Fails on text that is cut off or leaves its box. `except` lists texts that may end in "…". */
export async function assertNothingClipped(page, { except = [] } = {}) {
  await settle(page);
  const faults = await page.evaluate(findClippedText);
  assert.deepEqual(
    faults.filter(({ text }) => !except.includes(text)),
    [],
  );
}
