import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { expectAccessible, waitForStableLayout } from '../preview';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
const SMALL_PHONE = { width: 320, height: 568 };
const DEFAULT_PHONE = { width: 390, height: 844 };

/** The last variant is the one that the scenario goes on in. */
const VARIANTS = [
  { name: '320-large-text', viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1.3 },
  { name: '320-light', viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1 },
  { name: '320-dark', viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 1 },
  { name: '390-dark', viewport: DEFAULT_PHONE, colorScheme: 'dark', textScale: 1 },
  { name: '390-light', viewport: DEFAULT_PHONE, colorScheme: 'light', textScale: 1 },
] as const;

/** A browser has no system text size, so this overrides each rule that sets a size in pixels. */
async function setTextScale(page: Page, textScale: number) {
  await page.evaluate(scale => {
    document.getElementById('text-scale')?.remove();
    const rules = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .filter(rule => rule instanceof CSSStyleRule && rule.selectorText.startsWith('.r-'));
    const overrides = rules.flatMap(rule =>
      ['font-size', 'line-height']
        .map(property => [property, parseFloat(rule.style.getPropertyValue(property))])
        .filter(([, pixels]) => pixels > 0)
        .map(
          ([property, pixels]) => `#phone ${rule.selectorText}{${property}:${pixels * scale}px}`,
        ),
    );
    const style = { id: 'text-scale', textContent: overrides.join('') };
    document.head.append(Object.assign(document.createElement('style'), style));
  }, textScale);
}

/**
 * Saves the current state as `build/screenshots/<name>.<variant>.png` for every variant, and checks
 * it with axe-core in both themes. The app's theme must be "system". `scrollTo` is brought into view.
 */
export async function captureState(page: Page, name: string, scrollTo?) {
  for (const { name: variantName, viewport, colorScheme, textScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setTextScale(page, textScale);
    await waitForStableLayout(page);
    await scrollTo?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`),
      style: '#panel-toggle { display: none }',
    });
    if (viewport === DEFAULT_PHONE) await expectAccessible(page);
  }
}
