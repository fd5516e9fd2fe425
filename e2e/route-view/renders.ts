import type { Page } from "@playwright/test";

/** Runs in the browser. React reports each commit to this hook of its developer tools, in any build. */
function installCounter(): void {
  const PERFORMED_WORK = 1;
  const count = (fiber): number => {
    const hasNewChildren = fiber.child !== fiber.alternate?.child;
    let renders = typeof fiber.type === "string" ? 0 : fiber.flags & PERFORMED_WORK;
    for (let child = hasNewChildren && fiber.child; child; child = child.sibling) renders += count(child);
    return renders;
  };
  Object.assign(window, {
    renderCount: 0,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) => (window.renderCount += count(root.current)),
    },
  });
}

/** Call before the app opens. The function returned gives how many components have rendered since its last call. */
export async function watchRenders(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(installCounter);
  return () =>
    page.evaluate(() => {
      const { renderCount } = window;
      window.renderCount = 0;
      return renderCount;
    });
}
