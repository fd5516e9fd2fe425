import type { Page } from "@playwright/test";

/** What stands on the map, and must not touch. */
const PARTS = [
  "maneuver-card rerouting gps-banner then-chip camera-warning trip-bar arrival-card current-street",
  "speed speed-limit compass view-mode mute report recenter route-flag start-point preview-title preview-sheet",
].flatMap((row) => row.split(" "));

/** Parts that overlap or leave the screen, text that is cut, and controls that are small or have no name. */
export function layoutFaults(page: Page, leastTargetPoints: number): Promise<string[]> {
  return page.evaluate(
    ([parts, least]) => {
      const shown = (selector) =>
        [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
      const nameOf = (element) => element.dataset.testid ?? element.ariaLabel ?? element.textContent;
      const faults: string[] = [];
      const boxes = shown(parts.map((id) => `[data-testid="${id}"]`).join()).map((element) => ({
        name: nameOf(element),
        box: element.getBoundingClientRect(),
      }));
      // Of the car, only the disc counts, and not its halo.
      for (const car of shown('[data-testid="car"]')) {
        const { x, y, width, height } = car.getBoundingClientRect();
        boxes.push({ name: "car", box: new DOMRect(x + width / 2 - 24, y + height / 2 - 20, 48, 40) });
      }
      boxes.forEach(({ name, box }, index) => {
        if (box.left < 0 || box.top < 0 || box.right > innerWidth || box.bottom > innerHeight)
          faults.push(`${name} leaves the screen`);
        for (const other of boxes.slice(index + 1)) {
          const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
          const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
          if (across > 1 && down > 1) faults.push(`${name} overlaps ${other.name}`);
        }
      });
      for (const text of shown('[dir="auto"]:not([aria-hidden])')) {
        const isCut = getComputedStyle(text).overflow !== "visible";
        if (text.scrollWidth > text.clientWidth + 1 || (isCut && text.scrollHeight > text.clientHeight + 12))
          faults.push(`"${text.textContent}" is cut`);
      }
      for (const control of shown('[role="button"], [role="radio"]')) {
        const { width, height } = control.getBoundingClientRect();
        if (Math.min(width, height) < least) faults.push(`${nameOf(control)} is too small`);
        if (!/\p{L}/u.test(control.ariaLabel ?? control.textContent))
          faults.push(`${nameOf(control)} has no name`);
      }
      return faults;
    },
    [PARTS, leastTargetPoints] as const,
  );
}
