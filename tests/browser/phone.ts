import { test as base, expect } from "@playwright/test";

export { expect };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** A Monday morning, so that no test depends on the day or the hour that it runs. */
const START = "2027-03-01T10:00:00-05:00";

export const MARA = { givenName: "Mara", familyName: "Quill", phones: ["+1 202 555 0143"] };

/** Drives the app as a user does, and the simulated phone through `window.simulator`. */
export function drive(page) {
  const simulator = new Proxy(
    {},
    {
      get:
        (_, member) =>
        (...args) =>
          page.evaluate(([name, given]) => window.simulator[name](...given), [member, args]),
    },
  );
  const button = (name) => page.getByRole("button", { name, exact: true });
  const tab = (name) => page.getByRole("tab", { name });

  /** A fresh install, at the first onboarding screen. */
  async function install({ start = START, contacts = [], denied = [] } = {}) {
    await page.goto("/");
    await simulator.advance(new Date(start).getTime() - (await simulator.now()));
    await simulator.setContacts(contacts);
    for (const permission of denied) await simulator.setPermission(permission, false);
  }

  async function onboard() {
    await expect(async () => {
      if (await button("Continue").isVisible()) await button("Continue").click({ timeout: 2000 });
      await expect(tab("Dialer")).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
  }

  async function answer({ number = MARA.phones[0], simSlot = 0 } = {}) {
    await simulator.ring({ number, simSlot });
    await button("Answer").click();
    await expect(button("End call")).toBeVisible();
  }

  return {
    simulator,
    button,
    tab,
    install,
    onboard,
    answer,
    /** The words as the user sees them: screens that are covered do not count. */
    text: (words) => page.getByText(words).filter({ visible: true }),
    note: page.getByRole("textbox", { name: "Note", exact: true }),

    /** A fresh install, onboarded, at the Dialer tab. */
    async start(options = {}) {
      await install(options);
      await onboard();
    },
    async dial(digits) {
      for (const key of digits) await page.getByRole("button", { name: new RegExp(`^[${key}](\\W|$)`) }).click();
    },
    /** Answers, talks and hangs up, which leads to the post-call screen. */
    async takeCall({ seconds = 60, ...caller } = {}) {
      await answer(caller);
      await simulator.advance(seconds * 1000);
      await button("End call").click();
      await expect(button("Save")).toBeVisible();
    },
  };
}

/** `phone` also fails the test on any uncaught error in the page. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});
