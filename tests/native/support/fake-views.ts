export const SAFE_AREA = {
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
  frame: { x: 0, y: 0, width: 390, height: 844 },
};

/** Stands in for Fabric, Android's side of rendering. It keeps each root's tree of views, and gives every view the screen's size. */
export function fakeViews() {
  const roots = new Map();
  let dispatch;
  const send = (node, event, payload = {}) => dispatch(node.handle, event, { target: node.tag, ...payload });
  const clone = (node, children, props = {}) => ({ ...node, children, props: { ...node.props, ...props } });
  const flatten = (node) => [node, ...node.children.flatMap(flatten)];
  const all = (rootTag) => (roots.get(rootTag) ?? []).flatMap(flatten);

  const manager = {
    createNode(tag, type, _root, props, handle) {
      const node = { tag, type, props: props ?? {}, handle, children: [] };
      if (type === "RNCSafeAreaProvider") setTimeout(send, 0, node, "topInsetsChange", SAFE_AREA);
      if (node.props.onLayout) setTimeout(send, 0, node, "topLayout", { layout: SAFE_AREA.frame });
      return node;
    },
    cloneNodeWithNewChildren: (node) => clone(node, []),
    cloneNodeWithNewProps: (node, props) => clone(node, [...node.children], props),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (rootTag, set) => roots.set(rootTag, set),
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_getCurrentEventPriority: undefined,
  };

  return {
    manager,
    all,
    text: (rootTag) => all(rootTag).flatMap(({ props }) => props.text ?? props.accessibilityLabel ?? []),
    send,
  };
}
