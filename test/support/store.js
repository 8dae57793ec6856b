/** Runs in the page, which gives its store to nobody but React. */
function findStore() {
  const root = document.getElementById('root');
  let fiber = root[Object.keys(root).find(key => key.startsWith('__reactContainer'))].stateNode.current;
  while (!fiber.memoizedProps?.store) fiber = fiber.child;
  return fiber.memoizedProps.store;
}

/** Runs `work(store, argument)` in the page. */
export const withStore = (page, work, argument) =>
  page.evaluate(`(${work})((${findStore})(), ${JSON.stringify(argument)})`);

export const dispatchIn = (page, action) => withStore(page, (store, given) => void store.dispatch(given), action);
