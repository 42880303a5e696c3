import { AxeBuilder } from "@axe-core/playwright";

/** Runs in the page. Names each control or text that the user could not bring into view. */
function findCutOff() {
  const scrolls = (node, overflow) =>
    node !== null && (/auto|scroll/.test(getComputedStyle(node)[overflow]) || scrolls(node.parentElement, overflow));
  const hasWords = (node) => [...node.childNodes].some((child) => child.nodeType === 3 && child.data.trim());
  return [...document.querySelectorAll("main *")]
    .filter((node) => node.matches("[role=button], [role=tab], [role=radio], input, textarea") || hasWords(node))
    .filter((node) => node.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((node) => getComputedStyle(node).display !== "inline" && !node.closest("[inert]"))
    .filter((node) => {
      const { left, right, top, bottom } = node.getBoundingClientRect();
      const tooWide = left < -1 || right > innerWidth + 1;
      const tooTall = top < -1 || bottom > innerHeight + 1;
      const above = node.parentElement;
      return (tooWide && !scrolls(above, "overflowX")) || (tooTall && !scrolls(above, "overflowY"));
    })
    .map((node) => `cut off: ${node.getAttribute("aria-label") ?? node.textContent}`);
}

/** What is wrong with the screen in view: axe's serious findings, and whatever is cut off. */
export async function faultsOf(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], iframes: false, preload: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ""} ${html.slice(0, 300)}`));
  return [...serious, ...(await page.evaluate(findCutOff))];
}
