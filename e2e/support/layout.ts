import type { Page } from 'playwright-core';

/** What a reader sees or hears: the text in view, and the names of its controls. */
export const textOf = (page: Page) =>
  page.evaluate(() => {
    const shown = [...document.body.querySelectorAll('*')].filter((element) => element.checkVisibility());
    const names = shown.flatMap((element) =>
      ['aria-label', 'placeholder', 'title', 'alt'].map((name) => element.getAttribute(name) ?? ''),
    );
    return [document.title, document.body.innerText, ...names].join('\n');
  });

const cutOffNow = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 1.5;
    const boxesByWord = (node: Node) =>
      [...node.textContent!.matchAll(/[\p{L}\d$][\p{L}\d.,\u00a0]*/gu)].map(({ index, 0: word }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()];
      });

    const isBroken = (boxes: DOMRect[]) => boxes.some(({ top }) => top > boxes[0]!.top + boxes[0]!.height / 2);

    const sticksOut = (node: Node, boxes: DOMRect[]) => {
      let checksHeight = true;
      for (let around = node.parentElement; around; around = around.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(around);
        if (['auto', 'scroll'].includes(overflowX)) return false;
        if (['auto', 'scroll'].includes(overflowY)) checksHeight = false;
        if (['inline', 'contents'].includes(display)) continue;
        const { left, right, bottom } = around.getBoundingClientRect();
        if (boxes.some((box) => box.left < left - SLACK || box.right > right + SLACK)) return true;
        const clips = checksHeight && overflowY !== 'visible';
        if (clips && boxes.some((box) => box.bottom - box.height / 4 > bottom)) return true;
      }
      return false;
    };

    const found: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      const element = node.parentElement!;
      const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      if (!isShown || element.closest('[aria-hidden=true], svg, legend, .MuiTabs-root')) continue;
      const words = boxesByWord(node);
      if (words.some(isBroken) || sticksOut(node, words.flat())) found.push(node.textContent!);
    }
    return [...new Set(found)];
  });

/** Texts that end in an ellipsis, break inside a word or figure, or stick out of their box or the screen. */
export const cutOffTexts = async (page: Page) => {
  if ((await cutOffNow(page)).length === 0) return [];
  // Maps and tables place their parts only after they have been measured.
  await page.waitForTimeout(1000);
  return cutOffNow(page);
};

/** A browser has no "large text", and the web build always reports a scale of 1. Call this before the app loads. */
export const fitTextScale = (page: Page) =>
  page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('{fontScale:1,', '{fontScale:globalThis.fontScale??1,');
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });

/** Sets the phone app's text as a phone's "large text" would. A scale of 1 undoes it. */
export const scaleText = (page: Page, scale: number) =>
  page.evaluate(async (wanted) => {
    // The web build drops the props that limit a text's growth, so they are read from React.
    const limitOf = (element: Element) => {
      const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'))!;
      let fiber = Reflect.get(element, key).return;
      for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return wanted;
    };

    document.getElementById('large-text')?.remove();
    Reflect.set(window, 'fontScale', wanted);
    visualViewport!.dispatchEvent(new Event('resize'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    if (wanted === 1) return;
    const rules = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=ltr], input, textarea')]
      .filter((element) => !element.querySelector('div'))
      .map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const grown = (size: string) => `calc(${size} * ${Math.min(wanted, limitOf(element))}) !important`;
        element.dataset.text = String(index);
        return `[data-text="${index}"] { font-size: ${grown(fontSize)}; line-height: ${grown(lineHeight)} }`;
      });
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'large-text', textContent: rules.join('') }),
    );
  }, scale);
