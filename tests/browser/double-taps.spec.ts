import { expect, MARA, test } from "./phone";

test.use({ viewport: { width: 360, height: 640 } });

/** The second tap comes one frame after the first has taken effect, at the same spot, on whatever is there by then. */
async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const underThumb = () => document.elementFromPoint(spot.clientX, spot.clientY);
    function tap() {
      const target = underThumb();
      for (const type of ["pointerdown", "pointerup", "click"]) target.dispatchEvent(new PointerEvent(type, spot));
    }
    tap();
    do await new Promise(requestAnimationFrame);
    while (node.contains(underThumb()));
    tap();
  });
}

test("a double tap in a call tags nothing, sends no tone and does not hang up", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.answer();
  await doubleTap(phone.button("Note"));
  await expect(page.getByRole("dialog").getByRole("button", { name: "Quote sent" })).toHaveAttribute(
    "aria-pressed",
    "false",
  );
  await doubleTap(phone.button("Done"));
  await doubleTap(phone.button("Keypad"));
  await phone.dial("7");
  await expect.poll(phone.simulator.tones).toHaveLength(1);
  expect(await phone.simulator.calls()).toMatchObject([{ state: "active" }]);
});

test("a double tap after a call picks no time, and Save leads to the tab that was open", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await doubleTap(phone.button("Schedule callback"));
  await phone.button("Close").click();
  await doubleTap(phone.button("Save"));
  await phone.dial("5");
  await expect(page).toHaveURL("/");
  expect(await phone.simulator.alarms()).toEqual([]);
});

test("a double tap ticks one task, and not the one that moves up", async ({ page, phone }) => {
  await phone.start();
  await phone.tab("Tasks").click();
  for (const title of ["Order pipe", "Send invoice"]) {
    await phone.button("New task").click();
    await page.getByRole("textbox", { name: "Title" }).fill(title);
    await phone.button("Save").click();
  }
  const ticks = page.getByRole("checkbox");
  await expect(ticks).toHaveCount(2);
  await doubleTap(ticks.first());
  await phone.button("Undo").click();
  await expect(ticks).toHaveCount(2);
});
