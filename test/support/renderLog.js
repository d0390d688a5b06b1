/**
 * An init script. Through React's DevTools hook, it logs the text content of each component that
 * renders. The browser build is needed, because Jest does not run the React Compiler.
 */
export function installRenderLog() {
  const PERFORMED_WORK_FLAG = 1;
  globalThis.renderLog = [];

  function getChildren(fiber) {
    const children = [];
    for (let child = fiber.child; child; child = child.sibling) children.push(child);
    return children;
  }

  const getText = (fiber) =>
    fiber.stateNode?.textContent ?? getChildren(fiber).map(getText).join('');

  function logRenders(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) globalThis.renderLog.push(getText(fiber));
    const isSubtreeReused = fiber.child === fiber.alternate?.child;
    if (!isSubtreeReused) getChildren(fiber).forEach(logRenders);
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => logRenders(root.current),
  };
}

/** Returns the texts logged on `page`, and clears the log. */
export const takeRenderLog = (page) => page.evaluate(() => globalThis.renderLog.splice(0));
