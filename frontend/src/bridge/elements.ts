export function make<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

/**
 * Makes an element a control that a keyboard reaches. The style sheet draws the label where it is
 * to be seen, so the frame's own words are never taken for the page's.
 */
export function control<Type extends HTMLElement>(
  element: Type,
  role: string,
  label: string,
): Type {
  element.setAttribute("role", role);
  element.setAttribute("aria-label", label);
  element.tabIndex = 0;
  return element;
}

/** The element, or the shut spoiler that covers it: nothing but a tap opens one. */
export function visiblePartOf(element: Element): Element {
  let visible = element;
  for (let inner = element; inner.parentElement; inner = inner.parentElement) {
    const outer = inner.parentElement;
    const folded = outer.matches("details:not([open])") && inner.localName !== "summary";
    if (folded || outer.matches(".shut")) visible = outer;
  }
  return visible;
}
