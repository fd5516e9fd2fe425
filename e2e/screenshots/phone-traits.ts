// What a phone has and a browser lacks: a notch, and a system text size.
import type { Page } from "@playwright/test";

const NOTCH = { portrait: { top: 47, bottom: 34 }, landscape: { left: 47, right: 47, bottom: 21 } };

export async function setNotch(page: Page): Promise<void> {
  const { width, height } = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: NOTCH[width > height ? "landscape" : "portrait"],
  });
}

/** Runs in the browser, and scales each text as React Native would, by the props of its `Text`. */
function scaleTexts(scale: number): void {
  const scaleOf = (element: Element): number => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    do {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      fiber = fiber.return;
    } while (typeof fiber.type !== "string");
    return scale;
  };
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];
  setInterval(() => {
    sheet.replaceSync("");
    const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span')].map((text, index) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const [size, line] = [fontSize, lineHeight].map((length) => parseFloat(length) * scaleOf(text));
      text.setAttribute("data-text", String(index));
      return `[data-text="${index}"] { font-size: ${size}px !important; line-height: ${line}px !important }`;
    });
    sheet.replaceSync(rules.join(""));
  }, 250);
}

/** Call before the app opens, with service workers blocked. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.route("**/_expo/**/*.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll("fontScale:1,", `fontScale:${scale},`),
    });
  });
  await page.addInitScript(scaleTexts, scale);
}
