import { expect, test } from "./phone";

/** Starts the app again with all but its first script held back, until the function that it returns is called. */
async function restartSlowly(page, path = "/") {
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  await page.route("**/rest-*.js", (route) => arrived.then(() => route.continue()));
  await page.goto(path, { waitUntil: "domcontentloaded" });
  return arrive;
}

const display = (page) => page.getByRole("textbox", { name: "Phone number" });

test("a number typed before the rest of the app has loaded stays, and no key moves", async ({ page, phone }) => {
  await phone.start();
  const arrive = await restartSlowly(page);
  await phone.dial("2025550");
  await expect(display(page)).toHaveValue("(202) 555-0");
  const early = await phone.button("5 JKL").boundingBox();
  await expect(phone.tab("Dialer")).toBeHidden();

  arrive();
  await expect(phone.tab("Dialer")).toBeVisible();
  expect(await phone.button("5 JKL").boundingBox()).toEqual(early);
  await phone.dial("143");
  await expect(display(page)).toHaveValue("(202) 555-0143");
});

test("Call, tapped while the app is loading, places the call once", async ({ page, phone }) => {
  await phone.start();
  const arrive = await restartSlowly(page);
  await phone.dial("2025550143");
  await phone.button("Call").dblclick();
  arrive();
  await expect(phone.button("End call")).toBeVisible();
  expect(await phone.simulator.calls()).toMatchObject([{ number: "2025550143" }]);
});

test("a press that is under way when the app arrives still counts", async ({ page, phone }) => {
  await phone.start();
  const arrive = await restartSlowly(page);
  await phone.dial("2025550143");
  await phone.button("Call").hover();
  await page.mouse.down();
  arrive();
  await expect(page.getByRole("tab", { name: "Dialer", includeHidden: true })).toBeAttached();
  await page.mouse.up();
  await expect(phone.button("End call")).toBeVisible();
});

test("a link to another screen never shows the keypad first", async ({ page, phone }) => {
  await phone.start();
  const asked = page.waitForRequest("**/rest-*.js");
  const arrive = await restartSlowly(page, "/tasks");
  await asked;
  await expect(phone.button("5 JKL")).toBeHidden();
  arrive();
  await expect(page.getByRole("heading", { name: "Tasks", exact: true })).toBeVisible();
});

test("a key is typed as it is pressed, once, by a finger, a keyboard or a screen reader", async ({ page, phone }) => {
  await phone.start();
  await phone.button("2 ABC").hover();
  await page.mouse.down();
  expect(await display(page).inputValue()).toBe("2");
  await page.mouse.up();
  await phone.button("3 DEF").press("Enter");
  await phone.button("4 GHI").press("Space");
  await phone.button("4 GHI").dispatchEvent("click");
  await expect(display(page)).toHaveValue(/^\(?234\)?[ -]?4$/);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });
  test("each tap types one digit", async ({ page, phone }) => {
    await phone.start();
    for (const key of ["2 ABC", "2 ABC", "5 JKL"]) await phone.button(key).tap();
    await expect(display(page)).toHaveValue("225");
  });

  test("a thumb that lands before the other has lifted types its digit too", async ({ page, phone }) => {
    await phone.start();
    const browser = await page.context().newCDPSession(page);
    const points = [];
    for (const key of ["4 GHI", "9 WXYZ", "6 MNO"]) {
      const { x, y, width, height } = await phone.button(key).boundingBox();
      points.push({ id: points.length, x: x + width / 2, y: y + height / 2 });
    }
    const touch = (type, ...touchPoints) => browser.send("Input.dispatchTouchEvent", { type, touchPoints });
    const [first, second, third] = points;
    await touch("touchStart", first);
    await touch("touchStart", first, second);
    await touch("touchEnd", first);
    await touch("touchStart", second, third);
    await touch("touchEnd");
    await phone.button("2 ABC").tap();
    await expect(display(page)).toHaveValue("(496) 2");
  });
});
